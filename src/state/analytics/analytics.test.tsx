import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { postBatch } from '@data/network/eventPost';
import { serverUrl } from '@data/network/serverAddress';
import { useConnection } from '../connection';
import { usePreferences } from '../settings';
import {
  readWaitingBatches,
  setAnalyticsOn,
  startAnalytics,
  track,
  useWaitingBatches,
} from './analytics';

jest.mock('@data/db/open', () => {
  const database = jest.requireActual('@test/sqlite').testDatabase();
  return { appDatabase: () => database };
});
jest.mock('@data/network/eventPost', () => ({
  postBatch: jest.fn((_, body) => jest.requireActual('@test/usagePhone').echo(body)),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

const MINUTE = 60_000;
const appBecomes = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state));

async function waiting() {
  await readWaitingBatches();
  return useWaitingBatches.getState().batches;
}

beforeAll(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00Z') });
  startAnalytics();
});
afterAll(() => jest.useRealTimers());

test('NetInfo’s polling is off before it is first used', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  const firstCall = (spy) => spy.mock.invocationCallOrder[0];
  expect(firstCall(NetInfo.configure)).toBeLessThan(firstCall(NetInfo.addEventListener));
});

test('it is off at first, and switching off deletes the queue', async () => {
  expect(usePreferences.getState().analyticsOn).toBe(false);
  track('map_locate');
  expect(await waiting()).toEqual([]);
  setAnalyticsOn(true);
  track('map_locate');
  expect(await waiting()).toMatchObject([{ token: expect.stringMatching(/^[0-9a-f]{32}$/) }]);
  setAnalyticsOn(false);
  expect(await waiting()).toEqual([]);
});

test('neither opening the app nor regaining a signal sets off a send', async () => {
  setAnalyticsOn(true);
  track('route_open');
  const [{ body }] = await waiting();
  appBecomes('background');
  await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE);
  useConnection.setState({ kind: 'none' });
  appBecomes('active');
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  useConnection.setState({ kind: 'wifi' });
  appBecomes('background');
  appBecomes('active');
  await jest.advanceTimersByTimeAsync(MINUTE / 2 - 1);
  expect(postBatch).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(postBatch.mock.calls.map((call) => call.slice(0, 2))).toEqual([
    [serverUrl('events'), body],
  ]);
  expect(useWaitingBatches.getState().batches).toEqual([]);
});
