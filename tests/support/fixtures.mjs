export const ORTIZ = {
  id: 'ortiz',
  firstName: 'Lena',
  lastName: 'Ortiz',
  specialty: 'Orthopedics',
  hospital: 'Mercy General',
  phone: '(555) 010-4471 x12',
  email: 'l.ortiz@example.org',
  gloveSize: '6.5',
  generalPreferences: 'Likes the room cold.',
};

export const CHEN = { id: 'chen', firstName: 'Wei', lastName: 'Chen', specialty: 'Vascular' };

export const KNEE_CARD = {
  id: 'knee',
  title: 'Total knee arthroplasty',
  code: '27447',
  surgeonIds: ['ortiz'],
  sections: { instruments: 'Major ortho tray\nBent Hohmann x2', sutures: '2-0 Vicryl CT-1' },
};

export const KNEE_CASE = {
  id: 'case',
  startAt: new Date(new Date().setDate(new Date().getDate() + 2)).setHours(7, 30, 0, 0),
  durationMin: 120,
  surgeonId: 'ortiz',
  procedureId: 'knee',
  location: 'OR 4',
};

export const HIP_CARD = {
  id: 'hip',
  title: 'Total hip, anterior',
  surgeonIds: ['ortiz'],
  sections: { positioning: 'Supine on the traction table' },
};

/** Builds `count` uploaded photos of a card, with the ids "<procedureId>-photo-0" and so on. */
export function buildPhotos(count, procedureId = 'knee') {
  return Array.from({ length: count }, (_, index) => ({
    id: `${procedureId}-photo-${index}`,
    createdAt: index + 1,
    procedureId,
    width: 1280,
    height: 960,
    uploadState: 'done',
  }));
}
