import { watchPositionState } from './positionWatcher';

const fixAgo = (ms) => ({
  lon: 84,
  lat: 28.6,
  accuracyM: 5,
  altitudeM: 3500,
  atMs: Date.now() - ms,
});
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

function start({ earlierFix = null, ...overrides } = {}) {
  const phone = {
    allows: 'precise',
    watches: new Set(),
    state: null,
    access: async () => phone.allows,
    askPermission: jest.fn(),
    lastKnown: async () => null,
    async watch(onFix, onBroken) {
      const watch = { onFix, onBroken };
      phone.watches.add(watch);
      return () => phone.watches.delete(watch);
    },
    send: (fix) => phone.watches.forEach(({ onFix }) => onFix(fix)),
    ...overrides,
  };
  phone.stop = watchPositionState(phone, earlierFix, (state) => (phone.state = state));
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('says "searching" after 30 s, and goes on searching', async () => {
  const phone = start();
  await pass(29);
  expect(phone.state.status).toBe('starting');
  await pass(1);
  expect(phone.state.status).toBe('searching');
  await pass(300);
  expect(phone.watches.size).toBe(1);
  phone.send(fixAgo(0));
  expect(phone.state).toMatchObject({ status: 'found', fix: { lon: 84 }, staleMs: null });
});

test('keeps the last fix, with its age, for under 10 minutes', async () => {
  const phone = start();
  await pass(0);
  phone.send(fixAgo(0));
  await pass(599);
  expect(phone.state).toMatchObject({ status: 'searching', fix: { lon: 84 }, staleMs: 570_000 });
  await pass(1);
  expect(phone.state).toMatchObject({ status: 'searching', fix: null, staleMs: null });
});

test('a watch that falls silent is begun again, once', async () => {
  const phone = start();
  await pass(0);
  phone.send(fixAgo(0));
  const [first] = phone.watches;
  await pass(31);
  const [second] = phone.watches;
  expect(second).not.toBe(first);
  await pass(300);
  expect(phone.watches.size).toBe(1);
  expect(phone.watches.has(second)).toBe(true);
});

test("opens with the system's last position, unless its own is newer", async () => {
  const lastKnown = async () => fixAgo(240_000);
  const fresh = start({ lastKnown });
  const returning = start({ lastKnown, earlierFix: fixAgo(60_000) });
  await pass(0);
  expect(fresh.state).toMatchObject({ status: 'starting', staleMs: 240_000 });
  expect(returning.state.staleMs).toBe(60_000);
});

test('trusts no fix from before the clock was put back', async () => {
  const phone = start({ earlierFix: fixAgo(-3_600_000) });
  await pass(0);
  expect(phone.state.fix).toBeNull();
  phone.send(fixAgo(0));
  expect(phone.state.status).toBe('found');
});

test.each(['unasked', 'denied', 'switchedOff'])(
  'is off while %s, and asks nothing',
  async (allows) => {
    const phone = start({ allows, earlierFix: fixAgo(0) });
    await pass(120);
    expect(phone.state).toMatchObject({ status: 'off', fix: null });
    expect(phone.watches.size).toBe(0);
    expect(phone.askPermission).not.toHaveBeenCalled();

    phone.allows = 'precise';
    await pass(29);
    expect(phone.state.status).toBe('starting');
    expect(phone.watches.size).toBe(1);
  },
);

test('notices location being switched off while it runs', async () => {
  const phone = start();
  await pass(0);
  phone.send(fixAgo(0));
  phone.allows = 'switchedOff';
  await pass(31);
  expect(phone.state.status).toBe('off');
  expect(phone.watches.size).toBe(0);
});

test('reports approximate permission', async () => {
  const phone = start({ allows: 'approximate' });
  await pass(0);
  expect(phone.state.isApproximate).toBe(true);
});

test('starts again after a watch breaks', async () => {
  const phone = start();
  await pass(0);
  const [first] = phone.watches;
  first.onBroken();
  await pass(1);
  expect(phone.watches.size).toBe(1);
  expect(phone.watches.has(first)).toBe(false);
});

test('keeps trying when the system refuses', async () => {
  const watch = jest.fn().mockRejectedValue(new Error('busy'));
  const phone = start({ watch, lastKnown: () => Promise.reject(new Error('busy')) });
  await pass(30);
  expect(phone.state.status).toBe('searching');
  expect(watch.mock.calls.length).toBeGreaterThan(1);
});

test.each([0, 1, 2, 3, 10])('leaves GPS off when stopped %i steps into starting', async (steps) => {
  const phone = start({ earlierFix: fixAgo(0) });
  for (let step = 0; step < steps; step++) await null;
  expect(phone.stop()).toMatchObject({ lon: 84 });
  phone.state = null;
  await pass(60);
  expect(phone.watches.size).toBe(0);
  expect(phone.state).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});
