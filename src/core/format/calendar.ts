// Days ("2024-10-31") and months ("2024-10") stay strings. Parsed as instants they would slip to
// the day before, west of Greenwich.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NEPAL_OFFSET_MS = (5 * 60 + 45) * 60_000;

/** "Oct 2024", from a month or a day. */
export function monthText(month: string): string {
  return `${MONTH_NAMES[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
}

/** "31 Oct 2024". */
export function dayText(day: string): string {
  return `${Number(day.slice(8, 10))} ${monthText(day)}`;
}

export function utcDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** The date on the phone's own clock. */
export function phoneDay(now: Date): string {
  return utcDay(now.getTime() - now.getTimezoneOffset() * 60_000);
}

export function nepalDay(epochMs: number): string {
  return utcDay(epochMs + NEPAL_OFFSET_MS);
}

export function monthsApart(earlier: string, later: string): number {
  const ordinal = (month: string): number =>
    Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));
  return ordinal(later) - ordinal(earlier);
}

export function daysApart(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / 86_400_000;
}
