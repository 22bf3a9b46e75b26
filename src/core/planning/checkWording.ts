import { monthsApart, monthText } from '../format/calendar';
import type { TrekRoute } from '../pack/route';

const FRESH_MONTHS = 24;

export function checkedText(lastCheckedMonth: string | null): string {
  return lastCheckedMonth ? `Checked ${monthText(lastCheckedMonth)}` : 'Not ground-checked';
}

export function isCheckOld(lastCheckedMonth: string | null, today: string): boolean {
  return lastCheckedMonth !== null && monthsApart(lastCheckedMonth, today) > FRESH_MONTHS;
}

/** "day 4", "days 1 and 2", "days 1, 5 to 8 and 12". */
function daysText(dayNos: readonly number[]): string {
  const runs: number[][] = [];
  for (const dayNo of dayNos) {
    const run = runs.at(-1);
    if (run?.at(-1) === dayNo - 1) run.push(dayNo);
    else runs.push([dayNo]);
  }
  const parts = runs.flatMap((run) =>
    run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String),
  );
  const list = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  return `${dayNos.length === 1 ? 'day' : 'days'} ${list}`;
}

/** What a route's check rests on, or why it has none. */
export function evidenceSentences({
  lastCheckedMonth,
  evidence,
}: Pick<TrekRoute, 'lastCheckedMonth' | 'evidence'>): string[] {
  if (!evidence) {
    return lastCheckedMonth
      ? [`Last walked in ${monthText(lastCheckedMonth)}.`]
      : ['No dated GPS recording of a walk covers this route. Ask locally before each day.'];
  }
  // Rounded down, so that a route just short of a check does not read as 90%.
  const share = `${Math.floor(evidence.covered * 100 + 1e-6)}% of this line`;
  const sentences = [
    lastCheckedMonth
      ? `${share} lies within 100 m of a dated GPS recording of a walk.`
      : `Only ${share} lies within 100 m of a dated GPS recording. A check takes 90%.`,
  ];
  if (evidence.missedDays.length > 0) {
    sentences.push(`The recordings miss all or part of ${daysText(evidence.missedDays)}.`);
  }
  return sentences;
}
