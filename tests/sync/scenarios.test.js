import { buildCreateChanges, buildUpdateChanges } from '../../src/domain/changes';
import { buildDeleteChanges } from '../../src/domain/deletion';
import { buildLinkChanges } from '../../src/domain/links';
import { createMemoryServer } from '../support/sync/memoryServer';
import { startDevice } from '../support/sync/simulatedDevice';

const HOUR_MS = 3_600_000;

let server;
let phone;
let portal;

const advanceTime = (durationMs = 2_000) => jest.advanceTimersByTimeAsync(durationMs);
const getCard = (device, cardId = 'knee') => device.store.getRecord('procedures', cardId);
const readSections = (cardId = 'knee') => server.readRecord('procedures', cardId).sections;
const listRevisionTexts = () => server.listRecords('revisions').map((revision) => revision.text);

function editSection(device, sectionKey, text, cardId) {
  const values = { [`sections.${sectionKey}`]: text };
  device.store.commitChanges(buildUpdateChanges('procedures', getCard(device, cardId), values));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  phone = await startDevice(server, { name: 'phone' });
  portal = await startDevice(server, { name: 'portal' });
  phone.store.commitChanges([
    ...buildCreateChanges('procedures', 'knee', { title: 'Knee', 'sections.sutures': 'Vicryl' }),
    ...buildCreateChanges('procedures', 'hip', { title: 'Hip' }),
    ...buildCreateChanges('surgeons', 'ortiz', { lastName: 'Ortiz' }),
    ...buildCreateChanges('surgeons', 'chen', { lastName: 'Chen' }),
  ]);
  await advanceTime();
});

afterEach(() => jest.clearAllTimers());

test('edits to different sections from two devices are both kept', async () => {
  editSection(phone, 'sutures', 'PDS');
  editSection(portal, 'equipment', 'Bovie');
  await advanceTime();

  expect(readSections()).toMatchObject({ sutures: 'PDS', equipment: 'Bovie' });
  expect(listRevisionTexts()).toEqual([]);
});

test('the later of two edits to one section wins, and the earlier becomes a revision', async () => {
  phone.faults.isOffline = true;
  editSection(phone, 'sutures', 'PDS');
  await advanceTime();
  editSection(portal, 'sutures', 'Nylon');
  await advanceTime();

  phone.faults.isOffline = false;
  await advanceTime();

  expect(getCard(phone).sections.sutures).toBe('Nylon');
  expect(listRevisionTexts()).toEqual(['PDS']);
});

test('different links to one card from two devices are both kept', async () => {
  phone.store.commitChanges(buildLinkChanges('ortiz', 'knee'));
  portal.store.commitChanges(buildLinkChanges('chen', 'knee'));
  await advanceTime();

  expect([...getCard(phone).surgeonIds].sort()).toEqual(['chen', 'ortiz']);
});

test('a device whose clock is an hour behind overwrites a value that it has seen', async () => {
  const slowDevice = await startDevice(server, { name: 'slow', clockOffsetMs: -HOUR_MS });
  await advanceTime();

  editSection(slowDevice, 'sutures', 'PDS');
  await advanceTime();

  expect(readSections().sutures).toBe('PDS');
});

test('a lost acknowledgement causes neither a second write nor a revision', async () => {
  phone.faults.losesNextAcknowledgement = true;

  editSection(phone, 'sutures', 'PDS');
  await advanceTime();

  expect(phone.store.getState().mutations).toEqual([]);
  expect(server.readRecord('procedures', 'knee').version).toBe(2);
  expect(listRevisionTexts()).toEqual([]);
});

test('queued edits of one card are sent as one write', async () => {
  ['P', 'PD', 'PDS'].forEach((text) => editSection(phone, 'sutures', text));
  await advanceTime();

  expect(server.readRecord('procedures', 'knee')).toMatchObject({
    version: 2,
    sections: { sutures: 'PDS' },
  });
});

test('an edit to a deleted card merges, and the card stays deleted', async () => {
  portal.store.commitChanges(buildDeleteChanges('procedures', getCard(portal)));
  editSection(phone, 'sutures', 'PDS');
  await advanceTime();

  expect(getCard(phone)).toMatchObject({ deleted: true, sections: { sutures: 'PDS' } });
});

test('records that could not be stored are pulled again', async () => {
  portal.faults.isDiskFull = true;
  editSection(phone, 'sutures', 'PDS');
  await advanceTime();

  portal.faults.isDiskFull = false;
  await advanceTime(10_000);

  expect(getCard(portal).sections.sutures).toBe('PDS');
});

test('a relaunch removes revisions that have expired', async () => {
  phone.store.commitChanges(
    buildCreateChanges('revisions', 'old', { expiresAt: Date.now() + HOUR_MS }),
  );
  await advanceTime(2 * HOUR_MS);
  phone.faults.isOffline = true;

  await phone.restart();

  expect(phone.store.getRecord('revisions', 'old')).toBeUndefined();
});

describe('a refused write', () => {
  beforeEach(async () => {
    server.shouldRefuse = ({ record }) => record.id === 'knee';
    editSection(phone, 'sutures', 'PDS');
    editSection(phone, 'sutures', 'Nylon', 'hip');
    await advanceTime();
  });

  test('does not block writes to other records', () => {
    expect(readSections('hip').sutures).toBe('Nylon');
  });

  test('stays queued and visible', () => {
    expect(phone.store.getState().mutations).toHaveLength(1);
    expect(getCard(phone).sections.sutures).toBe('PDS');
  });

  test('is retried until the server accepts it', async () => {
    server.shouldRefuse = () => false;

    await advanceTime(10_000);

    expect(readSections().sutures).toBe('PDS');
  });
});
