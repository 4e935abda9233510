import { findCaseId, selectCurrentCases } from './setupState';
import { buildRecords } from '../../../tests/support/records';

const getTime = (hour) => Date.UTC(2027, 0, 11, hour);
const { appointments } = buildRecords({
  appointments: [
    { id: 'first', procedureId: 'knee', startAt: getTime(7) },
    { id: 'second', procedureId: 'knee', startAt: getTime(11) },
  ],
});

test.each([
  ['the next morning’s case on the evening before', -4, {}, 'first'],
  ['a late case that already has checks', 9, { first: { checkedIds: ['a'] } }, 'first'],
  [
    'the second case once the first is set up',
    7,
    { first: { checkedIds: ['a'], isFinished: true } },
    'second',
  ],
  ['no appointment two days earlier', -40, {}, 'unscheduled'],
])('a setup started from the card belongs to %s', (_name, hour, cases, expectedId) => {
  expect(findCaseId({ appointments, procedureId: 'knee', cases, now: getTime(hour) })).toBe(
    expectedId,
  );
});

test('an abandoned unscheduled setup expires by the next day', () => {
  const cases = { unscheduled: { updatedAt: getTime(0) }, first: { updatedAt: getTime(0) } };

  expect(Object.keys(selectCurrentCases({ cases }, getTime(24)))).toEqual(['first']);
});
