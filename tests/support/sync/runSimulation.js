import { findDivergences, findLostTexts, findOneSidedLinks } from './invariants';
import { startDevice } from './simulatedDevice';
import { buildInitialChanges, DEVICE_COUNT, STEPS } from './simulationSteps';
import { COLLECTION_NAMES } from '../../../src/domain/collections';

const DAY_MS = 86_400_000;
const CONVERGENCE_POLL_MS = 250;
const MAX_CONVERGENCE_POLL_COUNT = 600;

async function readServerRecords(server) {
  const entries = COLLECTION_NAMES.map(async (collection) => [
    collection,
    await server.listRecords(collection),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** The rules refuse to restore a purged record, so its user discards that change in Settings. */
function discardImpossibleRestores({ store }) {
  const isImpossible = ({ collection, recordId, field, value }) =>
    field === 'deleted' && !value && store.getRecord(collection, recordId).purgedAt;
  const mutations = store.getState().mutations.filter(({ changes }) => changes.some(isImpossible));
  store.removeMutations(mutations.map(({ id }) => id));
}

async function waitForConvergence({ server, devices, advanceTime }) {
  for (let pollCount = 0; pollCount < MAX_CONVERGENCE_POLL_COUNT; pollCount += 1) {
    await advanceTime(CONVERGENCE_POLL_MS);
    devices.forEach(discardImpossibleRestores);
    const areQueuesEmpty = devices.every(({ store }) => store.getState().mutations.length === 0);
    if (areQueuesEmpty && findDivergences(devices, await readServerRecords(server)).length === 0) {
      return [];
    }
  }
  return [
    'the devices did not converge',
    ...findDivergences(devices, await readServerRecords(server)),
  ];
}

async function clearFaults(device) {
  if (device.faults.hasCrashed) await device.restart();
  Object.assign(device.faults, {
    isOffline: false,
    isRefused: false,
    isDiskFull: false,
    writesUntilCrash: Infinity,
  });
  device.engine.reconnect();
}

/** Runs `steps` on three devices whose clocks are a day apart, and returns the violated invariants. */
export async function runSimulation({ server, ownerId, steps, advanceTime }) {
  let idCount = 0;
  const createId = () => `${ownerId}-${(idCount += 1)}`;
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, (_, index) =>
      startDevice(server, {
        name: `device${index}x`,
        ownerId,
        clockOffsetMs: (index - 1) * DAY_MS,
      }),
    ),
  );
  const context = {
    server,
    devices,
    advanceTime,
    createId,
    edits: [],
    exportTexts: [],
    editors: new Map(),
  };

  devices[0].store.commitChanges(buildInitialChanges(createId));
  await waitForConvergence(context);

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    const [runStep] = STEPS[step.name];
    if (device.faults.hasCrashed) await device.restart();
    await runStep({ ...context, device }, step);
    await advanceTime(step.delayMs);
  }

  await Promise.all(devices.map(clearFaults));
  const divergences = await waitForConvergence(context);
  devices.forEach((device) => device.kill());

  const serverRecords = await readServerRecords(server);
  return [
    ...divergences,
    ...findOneSidedLinks(serverRecords),
    ...findLostTexts(context.edits, serverRecords),
  ];
}
