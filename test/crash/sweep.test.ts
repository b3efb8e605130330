import { cpSync } from 'node:fs';
import { getImportQueue } from '../../src/workflows/imports/import-queue';
import { startApp } from '../../src/workflows/start-app';
import { listStrayFiles, snapshotLibrary } from '../fixtures/library-snapshot';
import { createTestDatabase } from '../stand-ins/database';
import { createTemporaryDirectory } from '../stand-ins/files';
import { createTestPorts } from '../stand-ins/test-ports';
import { FaultInjector, FAULTS } from './fault-injector';
import { createLibrary, SCENARIOS } from './scenarios';

// Edge detection writes nothing, and is slow to repeat for every fault point.
jest.mock('../../src/scan/crop/detect-corners', () => ({ detectReceiptCorners: () => null }));

const pointCountsByFault = Object.fromEntries(Object.values(FAULTS).map((fault) => [fault, 0]));
let installation;

beforeAll(async () => {
  installation = await createInstallation();
});

afterAll(() => {
  const counts = Object.entries(pointCountsByFault).map(
    ([fault, count]) => `${count} for ${fault}`,
  );
  process.stdout.write(`Fault points swept: ${counts.join(', ')}\n`);
});

/** The stored state that every run starts from. */
async function createInstallation() {
  const rootDirectory = createTemporaryDirectory();
  const ports = await createTestPorts({}, rootDirectory);
  const services = await startApp(ports);
  const library = await createLibrary(services);
  return {
    rootDirectory,
    context: library,
    state: await readState(services, library.receiptIds),
    databaseBytes: ports.database.exportBytes(),
  };
}

async function openPorts(rootDirectory, databaseBytes) {
  return createTestPorts({ database: await createTestDatabase(databaseBytes) }, rootDirectory);
}

/** Ids and times of new receipts differ between runs, so these are keyed by their source file. */
async function readState(services, initialIds) {
  const { receipts, ...preferences } = await snapshotLibrary(services);
  const entries = Object.entries(receipts).map(([id, { createdAt, updatedAt, ...receipt }]) => {
    const source = receipt.attachments[0] ?? receipt.pages[0];
    return [initialIds.includes(id) ? id : `new ${source?.sourceHash}`, receipt];
  });
  const receiptsByKey = new Map(entries);
  expect(receiptsByKey.size).toBe(entries.length);
  return { receiptsByKey, preferences };
}

/** Runs the action with `fault` at `writeIndex`, restarts the app and lets its queue finish. */
async function runScenario(scenario, fault, writeIndex) {
  const rootDirectory = createTemporaryDirectory();
  cpSync(installation.rootDirectory, rootDirectory, { recursive: true });
  const realPorts = await openPorts(rootDirectory, installation.databaseBytes);
  const injector = new FaultInjector(realPorts);
  const services = await startApp(injector.ports);
  const context = { ...installation.context, ports: injector.ports };

  injector.arm(fault, writeIndex);
  const [result] = await Promise.allSettled([scenario.run(services, context)]);

  // SQLite rolls back the transaction of a killed process when the file is next opened.
  await Promise.allSettled([realPorts.database.execute('ROLLBACK')]);
  const restartedPorts = await openPorts(rootDirectory, realPorts.database.exportBytes());
  const restartedServices = await (scenario.restart ?? startApp)(restartedPorts);
  const strayFiles = await listStrayFiles(restartedServices);
  await getImportQueue(restartedServices).start();
  return {
    hasFaultFired: injector.hasFired,
    error: result.reason,
    confirmedCount: scenario.countConfirmed?.(services, context) ?? 0,
    strayFiles,
    state: await readState(restartedServices, context.receiptIds),
  };
}

function expectSafeOutcome({ error, confirmedCount, strayFiles, state }, fault, before, after) {
  expect(strayFiles).toEqual([]);
  expect([before.preferences, after.preferences]).toContainEqual(state.preferences);
  const keys = [before, after, state].flatMap(({ receiptsByKey }) => [...receiptsByKey.keys()]);
  for (const key of new Set(keys)) {
    const allowedVersions = [before.receiptsByKey.get(key), after.receiptsByKey.get(key)];
    expect(allowedVersions).toContainEqual(state.receiptsByKey.get(key));
  }
  const newKeys = [...state.receiptsByKey.keys()].filter((key) => !before.receiptsByKey.has(key));
  expect(newKeys.length).toBeGreaterThanOrEqual(confirmedCount);
  if (!error) expect(state).toEqual(after);
  else if (fault !== FAULTS.crash) expect(error.message).toMatch(/^Not enough storage/);
}

describe.each(SCENARIOS)('$name', (scenario) => {
  let finalState;

  beforeAll(async () => {
    const outcome = await runScenario(scenario, FAULTS.crash, Infinity);
    expect(outcome.error).toBeUndefined();
    finalState = outcome.state;
    expect(finalState).not.toEqual(installation.state);
  });

  test.each(Object.values(FAULTS))('survives %s at every write', async (fault) => {
    let writeIndex = 0;
    for (; ; writeIndex++) {
      try {
        const outcome = await runScenario(scenario, fault, writeIndex);
        if (!outcome.hasFaultFired) break;
        expectSafeOutcome(outcome, fault, installation.state, finalState);
      } catch (cause) {
        throw new Error(`Failed with ${fault} at writeIndex ${writeIndex}`, { cause });
      }
    }
    expect(writeIndex).toBeGreaterThan(0);
    pointCountsByFault[fault] += writeIndex;
  });
});
