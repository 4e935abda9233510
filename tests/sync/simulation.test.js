import fc from 'fast-check';

import { createMemoryServer } from '../support/sync/memoryServer';
import { runSimulation } from '../support/sync/runSimulation';
import { stepsArbitrary } from '../support/sync/simulationSteps';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 500;
const SEED = 20270109;

async function simulateInMemory(steps, serverOptions) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11) });
  const server = createMemoryServer(serverOptions);
  return runSimulation({
    server,
    ownerId: 'owner',
    steps,
    advanceTime: jest.advanceTimersByTimeAsync,
  });
}

test(
  'three faulty devices converge, keep links symmetric and lose no saved text',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      expect(await simulateInMemory(steps)).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);

test('the simulation finds lost text when the server does not check versions', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const violations = await simulateInMemory(steps, { isVersionChecked: false });
    return !violations.some((violation) => violation.endsWith('was lost'));
  });

  const result = await fc.check(property, { seed: SEED, numRuns: 200, endOnFailure: true });

  expect(result.errorInstance.message).toBe('Property failed by returning false');
});
