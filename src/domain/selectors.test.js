import { selectSortedNotes } from './selectors.js';
import { buildRecords } from '../../tests/support/records';

test('notes are sorted by date, newest first', () => {
  const { journalNotes } = buildRecords({
    journalNotes: [2, 3, 1].map((createdAt) => ({ id: `day${createdAt}`, createdAt })),
  });

  expect(selectSortedNotes(journalNotes).map(({ id }) => id)).toEqual(['day3', 'day2', 'day1']);
});
