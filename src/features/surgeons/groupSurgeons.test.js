import { findNearestGroup, groupSurgeonsByLetter } from './groupSurgeons';
import { buildRecords } from '../../../tests/support/records';
import { selectSortedSurgeons } from '../../domain/selectors';

function groupLastNames(lastNames) {
  const { surgeons } = buildRecords({
    surgeons: lastNames.map((lastName) => ({ id: lastName, lastName })),
  });
  return groupSurgeonsByLetter(selectSortedSurgeons(surgeons));
}

test('sorting and grouping ignore case, accents and a typed title', () => {
  const groups = groupLastNames(['王', 'Østby', 'Amis', 'Dr. Ortiz', 'Álvarez', 'adams']);

  expect(groups.map(({ key, items }) => [key, ...items.map(({ id }) => id)])).toEqual([
    ['A', 'adams', 'Álvarez', 'Amis'],
    ['O', 'Dr. Ortiz', 'Østby'],
    ['#', '王'],
  ]);
});

test.each([
  ['B', 'O'],
  ['Z', 'O'],
])('the unused letter %s leads to group %s', (letter, expectedKey) => {
  expect(findNearestGroup(groupLastNames(['Adams', 'Ortiz']), letter).key).toBe(expectedKey);
});
