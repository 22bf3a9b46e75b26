import { UsageReporter } from '@core/analytics/reporter';
import { createUsageQueue } from '@data/analytics/usageQueue';
import type { Database } from '@data/db/database';
import { freshToken } from './usage';

export const echo = async (body: string) => ({ token: JSON.parse(body).token });

/** What a test controls around the app: its clock, consent, connection and server. */
export const phoneWorld = (day: string) => ({
  day,
  isOn: true,
  isConnected: true,
  reply: echo as (body: string, signal: AbortSignal) => Promise<unknown>,
  sent: [] as string[],
});

/** One run of the app's analytics, on real SQL. */
export function launchReporter(database: Database, world: ReturnType<typeof phoneWorld>) {
  return new UsageReporter({
    queue: createUsageQueue(async () => database, freshToken),
    post: (body, signal) => {
      world.sent.push(body);
      return world.reply(body, signal);
    },
    isOn: () => world.isOn,
    isConnected: () => world.isConnected,
    now: () => Date.parse(`${world.day}T12:00Z`),
    random: () => 0,
    afterTick: () => undefined,
  });
}
