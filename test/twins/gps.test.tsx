import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { gps } from '@data/location/gps';
import { browserTwin } from './browserTwin';

// expo-location's JavaScript is real; only its native half is a stand-in.
jest.mock('expo-location/build/ExpoLocation', () => ({
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

const THORONG_LA = { longitude: 83.9388, latitude: 28.7935, accuracy: 8 };

/** `passAltitude` is what the system itself reports on the pass. */
function keepsTheContract({ setPermission, access, watch, moveTo, passAltitude }) {
  test.each([
    ['undetermined', 'unasked'],
    ['denied', 'denied'],
    ['granted', 'precise'],
  ])('a permission that is %s reads as %s', async (permission, expected) => {
    await setPermission(permission);
    expect(await access()).toBe(expected);
  });

  test.each([
    ['an altitude above sea level', passAltitude, 5416],
    ['no altitude where the system has none', undefined, null],
  ])('a fix has the phone’s own time, and %s', async (_, altitude, altitudeM) => {
    await setPermission('granted');
    const startMs = Date.now();
    const { fixes } = await watch();
    await moveTo({ ...THORONG_LA, altitude });
    await waitFor(async () => expect(await fixes()).toHaveLength(1), { timeout: 30_000 });
    const [{ atMs, ...fix }] = await fixes();
    expect(fix).toEqual({ lon: 83.9388, lat: 28.7935, accuracyM: 8, altitudeM });
    expect(atMs).toBeGreaterThanOrEqual(startMs);
    expect(atMs).toBeLessThanOrEqual(Date.now());
  });

  test('a watch that has ended gets no more fixes', async () => {
    await setPermission('granted');
    const ended = await watch();
    await ended.end();
    const running = await watch();
    await moveTo(THORONG_LA);
    await waitFor(async () => expect(await running.fixes()).toHaveLength(1), { timeout: 30_000 });
    expect(await ended.fixes()).toEqual([]);
  });
}

describe.each([
  // iOS marks a missing altitude by its accuracy. Android gives 0, and stamps satellite time.
  ['ios', 5416, { altitude: 0, altitudeAccuracy: -1 }, 0],
  ['android', 5381.7, { altitude: 0, altitudeAccuracy: 0 }, -5.75 * 3_600_000],
])('%s', (system, passAltitude, noAltitude, clockErrorMs) => {
  const native = jest.requireMock('expo-location/build/ExpoLocation');
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    native.watchPositionImplAsync.mockClear();
  });

  keepsTheContract({
    passAltitude,
    access: gps.access,
    setPermission: (status) =>
      native.getForegroundPermissionsAsync.mockResolvedValue({
        status,
        granted: status === 'granted',
      }),
    async watch() {
      const fixes = [];
      const end = await gps.watch((fix) => fixes.push(fix), jest.fn());
      return { fixes: () => fixes, end };
    },
    moveTo(place) {
      const coords = { ...place, altitudeAccuracy: 5, ...(!place.altitude && noAltitude) };
      const location = { coords, timestamp: Date.now() + clockErrorMs };
      const [, send] = native.addListener.mock.calls.findLast(([name]) => /Changed/.test(name));
      for (const [watchId] of native.watchPositionImplAsync.mock.calls) send({ watchId, location });
    },
  });
});

describe('browser', () => {
  const browser = browserTwin('location/gps.web');

  keepsTheContract({
    passAltitude: 5416,
    access: () => browser.page.evaluate(() => twin.gps.access()),
    async setPermission(status) {
      if (status === 'undetermined') return;
      await browser.page.context().grantPermissions(status === 'granted' ? ['geolocation'] : []);
    },
    async watch() {
      const fixes = await browser.page.evaluateHandle(() => []);
      const end = await fixes.evaluateHandle((list) =>
        twin.gps.watch(
          (fix) => list.push(fix),
          () => undefined,
        ),
      );
      return { fixes: () => fixes.jsonValue(), end: () => end.evaluate((stop) => stop()) };
    },
    async moveTo(place) {
      // Playwright's own call cannot set an altitude.
      const session = await browser.page.context().newCDPSession(browser.page);
      await session.send('Emulation.setGeolocationOverride', place);
    },
  });
});
