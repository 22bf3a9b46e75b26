// Days and months here are UTC: a send soon after local midnight would give away the time zone.
import { utcDay } from '../format/calendar';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const KEEP_DAYS = 7;
export const SEND_TIMEOUT_MS = 20_000;

const SHORTEST_WAIT_MS = MINUTE_MS / 2;
const LONGEST_WAIT_MS = 4 * MINUTE_MS;
const MOST_DOUBLINGS = 4;

export function monthOfDay(day: string): string {
  return day.slice(0, 7);
}

/** The first day on which an event is gone, so that none is ever older than `KEEP_DAYS`. */
export function expiryDay(eventDay: string): string {
  return utcDay(Date.parse(eventDay) + KEEP_DAYS * DAY_MS);
}

/** The months that a phone could be sending now, if its clock is within a day of ours. */
export function openMonths(nowMs: number): [oldest: string, ...later: string[]] {
  const oldest = monthOfDay(utcDay(nowMs - (KEEP_DAYS + 1) * DAY_MS));
  const newest = monthOfDay(utcDay(nowMs + DAY_MS));
  return oldest === newest ? [oldest] : [oldest, newest];
}

/** The wait before the next try. `random` is from 0 to 1, and each failure in a row doubles it. */
export function sendDelayMs(failures: number, random: number): number {
  const wait = SHORTEST_WAIT_MS + random * (LONGEST_WAIT_MS - SHORTEST_WAIT_MS);
  return wait * 2 ** Math.min(failures, MOST_DOUBLINGS);
}
