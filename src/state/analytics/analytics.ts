import { AppState, type NativeEventSubscription } from 'react-native';
import { create } from 'zustand';
import type { UsageEventName, UsageProps } from '@core/analytics/catalogue';
import { UsageReporter } from '@core/analytics/reporter';
import type { WaitingBatch } from '@core/analytics/waiting';
import { drawToken } from '@data/analytics/drawToken';
import { createUsageQueue } from '@data/analytics/usageQueue';
import { appDatabase } from '@data/db/open';
import { postBatch } from '@data/network/eventPost';
import { serverUrl } from '@data/network/serverAddress';
import { useConnection } from '../connection';
import { usePreferences } from '../settings';

export const useWaitingBatches = create<{ batches: WaitingBatch[] | 'unread' | 'unreadable' }>(
  () => ({ batches: 'unread' }),
);

const reporter = new UsageReporter({
  queue: createUsageQueue(appDatabase, drawToken),
  post: (body, signal) => postBatch(serverUrl('events'), body, signal),
  isOn: () => usePreferences.getState().analyticsOn === true,
  isConnected: () => useConnection.getState().kind !== 'none',
  now: () => Date.now(),
  random: Math.random,
  afterTick: () => {
    if (useWaitingBatches.getState().batches !== 'unread') void readWaitingBatches();
  },
});

let appStateWatch: NativeEventSubscription | undefined;

/** Counts a use, if the user has agreed. Call it from a tap, never from a launch or a GPS fix. */
export function track<Name extends UsageEventName>(
  event: Name,
  ...[props]: UsageProps<Name>
): void {
  reporter.record(event, props);
}

export async function readWaitingBatches(): Promise<void> {
  useWaitingBatches.setState({
    batches: await reporter.waiting().catch(() => 'unreadable' as const),
  });
}

export async function clearWaitingEvents(): Promise<void> {
  await reporter.clear();
  useWaitingBatches.setState({ batches: [] });
}

export async function eraseUsage(): Promise<void> {
  await reporter.erase();
  useWaitingBatches.setState({ batches: [] });
}

export function setAnalyticsOn(analyticsOn: boolean): void {
  usePreferences.setState({ analyticsOn });
  // If this fails, the reporter's next tick deletes the queue.
  if (!analyticsOn) clearWaitingEvents().catch(() => undefined);
}

/** Call once the database is open and the settings have loaded. */
export function startAnalytics(): void {
  reporter.tidy().catch(() => undefined);
  reporter.start();
  // A timer left running would be overdue on return, and send the moment that the app is opened.
  appStateWatch ??= AppState.addEventListener('change', (state) =>
    state === 'active' ? reporter.start() : reporter.stop(),
  );
}
