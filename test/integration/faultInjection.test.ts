import { checkInvariants } from '../faultInjection/invariants';
import { runSchedule } from '../faultInjection/operations';
import { startSimulation } from '../faultInjection/simulation';
import { stopAllDevices } from '../support/testDevice';

const OPERATIONS_PER_ROUND = 250;
const roundCount = Math.ceil(Number(process.env.FAULT_OPERATION_COUNT ?? OPERATIONS_PER_ROUND) / OPERATIONS_PER_ROUND);
const seeds = Array.from({ length: roundCount }, (_, index) => Number(process.env.TEST_SEED ?? 1) + index);

afterEach(stopAllDevices);

test.each(seeds)(
  `six devices converge and lose nothing after ${OPERATIONS_PER_ROUND} operations with seed %i`,
  async (seed) => {
    const simulation = await startSimulation();
    await runSchedule(simulation, seed, OPERATIONS_PER_ROUND);
    expect(simulation.sentMessages.length).toBeGreaterThan(OPERATIONS_PER_ROUND / 10);
    await checkInvariants(simulation);
  },
  400_000,
);
