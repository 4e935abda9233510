import { createFaultyGateway } from './faultyGateway';
import { createFaultyStorage } from './faultyStorage';
import { COLLECTION_NAMES } from '../../../src/domain/collections';
import { createUserStorage } from '../../../src/services/storage/scopedStorage';
import { createLocalStore } from '../../../src/services/store/localStore';
import { createSyncEngine } from '../../../src/services/sync/syncEngine';

/** Runs the real store and sync engine on a disk and a network that fail as `device.faults` says. */
export async function startDevice(server, { name, ownerId = 'owner', clockOffsetMs = 0 }) {
  const disk = new Map();
  const getNow = () => Date.now() + clockOffsetMs;
  let launchCount = 0;

  const device = {
    errors: [],

    /** Ends the process without any cleanup. */
    kill() {
      device.faults.hasCrashed = true;
      device.engine.stop();
    },

    async restart() {
      device.kill();
      await launchProcess();
    },
  };

  async function launchProcess() {
    launchCount += 1;
    const faults = { isOffline: device.faults?.isOffline, writesUntilCrash: Infinity };
    const storage = createUserStorage(createFaultyStorage(disk, faults), ownerId);
    const store = createLocalStore({ storage, ownerId, clientId: `${name}${launchCount}`, getNow });
    await store.loadMetadata();
    for (const collection of COLLECTION_NAMES) await store.loadCollection(collection);

    const gateway = createFaultyGateway(server.openConnection(), faults);
    const engine = createSyncEngine({
      store,
      gateway,
      getNow,
      onError: (error) => device.errors.push(error),
    });
    Object.assign(device, { faults, store, engine });
    engine.start();
  }

  await launchProcess();
  return device;
}
