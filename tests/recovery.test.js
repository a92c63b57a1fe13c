import { createMemoryStorage } from '../src/services/storage/memoryStorage.js';
import { createStores } from '../src/store/createStores.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function open(storage) {
  const stores = createStores({
    storage,
    appVersion: '1',
    newId: () => 'one',
    becomeSoleInstance: async () => {},
    clock: { steady: () => performance.now(), wall: () => Date.now() },
    haptics: { logged() {}, alert() {} },
    reportFile: { async remove() {} },
  });
  await stores.launch.getState().open();
  stores.launch.getState().acceptDisclaimer();
  await stores.archive.settled();
  return stores;
}

async function runCode({ running }) {
  const { start, compress, logEvent, askToEnd, confirmEnd } = running.getState();
  const begin = () => start({ scenario: 'VF_PVT', group: 'ADULT', label: '' });
  for (const step of [begin, compress, compress, () => logEvent('EPI'), compress, askToEnd, confirmEnd]) {
    step();
    await jest.advanceTimersByTimeAsync(500);
  }
}

test('a kill after any write opens whole, with no orphan keys', async () => {
  const storage = createMemoryStorage();
  const kills = [];
  storage.afterWrite = () => kills.push(Object.fromEntries(storage.records));
  const first = await open(storage);
  await runCode(first);
  await first.history.getState().remove('one');
  await first.archive.settled();

  const tapCounts = [];
  for (const records of kills) {
    const { launch, history, running } = await open(createMemoryStorage(records));
    const { ids, faults, load } = history.getState();
    expect([launch.getState().stage, faults]).toEqual(['ready', []]);
    const session = ids.length ? (await load('one')).session : running.getState().session;
    expect(Object.keys(records).some((key) => key.endsWith(':one'))).toBe(session !== null);
    if (session) tapCounts.push(session.taps.length);
  }
  expect([...new Set(tapCounts)]).toEqual([0, 1, 2, 3]);
});

test('a session kept in memory is saved once writing works again', async () => {
  const storage = createMemoryStorage();
  const stores = await open(storage);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage.failsToWrite = () => true;
  await runCode(stores);
  expect(stores.saving.getState().failing).toEqual(['sessions']);
  storage.failsToWrite = () => false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(stores.saving.getState().failing).toEqual([]);
  expect((await (await open(storage)).history.getState().load('one')).session.taps).toEqual([
    500, 1000, 2000,
  ]);
});
