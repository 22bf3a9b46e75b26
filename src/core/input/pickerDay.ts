/**
 * A day as a calendar widget wants it: an instant on the phone's own clock. Noon exists on every
 * day, which midnight does not where clocks change then. `phoneDay` is the way back.
 */
export function noonOf(day: string): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
}
