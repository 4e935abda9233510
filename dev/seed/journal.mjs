import { addDays } from 'date-fns/addDays';

const NOTES = [
  {
    id: 'spine-day',
    dayOffset: -1,
    title: 'First spine day',
    body: 'Wants the 2 mm Kerrison first, then the 3. Wipe after every bite and keep bone wax on a Penfield 4.\n\nAsk for the C-arm before the prep; radiology takes 15 minutes to come up.',
    surgeonId: 'bergstrom',
    procedureId: 'laminectomy',
    appointmentId: 'case-1',
  },
  {
    id: 'cement-mixer',
    dayOffset: -3,
    title: 'New cement mixer',
    body: 'Needs wall suction, so ask for a second line before draping. Start mixing when the trials come out.',
    procedureId: 'total-knee',
  },
  {
    id: 'lakeside',
    dayOffset: -22,
    title: 'Where things live at Lakeside',
    body: 'Specialty suture is in the sub-sterile between rooms 2 and 3. Spare light cords are in SPD.',
  },
  {
    id: 'vascular-call',
    dayOffset: -31,
    title: 'Vascular call tips',
    body: 'Shods on every mosquito. Keep the heparinized saline on the Mayo, labeled.',
    surgeonId: 'chen',
  },
];

export function buildNotes(now) {
  return NOTES.map(({ dayOffset, ...note }) => ({
    ...note,
    createdAt: addDays(now, dayOffset).getTime(),
  }));
}
