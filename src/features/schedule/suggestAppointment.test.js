import { suggestAppointment } from './suggestAppointment';
import { buildRecords } from '../../../tests/support/records';

const getTime = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const NOW = getTime(11, 9, 20);
const { appointments } = buildRecords({
  appointments: [
    { id: 'morning', startAt: getTime(12, 7, 30), durationMin: 120, location: 'OR 4' },
    { id: 'overnight', startAt: getTime(13, 23), durationMin: 120, location: 'OR 1' },
  ],
});

test.each([
  ['the next full hour today', '2027-01-11', { startAt: getTime(11, 10), location: '' }],
  [
    'the end and room of the last case',
    '2027-01-12',
    { startAt: getTime(12, 9, 30), location: 'OR 4' },
  ],
  ['7:30 when the last case ends after midnight', '2027-01-13', { startAt: getTime(13, 7, 30) }],
  ['7:30 on a day without cases', '2027-01-15', { startAt: getTime(15, 7, 30), location: '' }],
])('suggests %s', (_name, date, expectedValues) => {
  expect(suggestAppointment(appointments, date, NOW)).toMatchObject(expectedValues);
});
