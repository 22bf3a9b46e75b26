import type { Problem } from './problem';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
const LONGEST_RETRY_AFTER_MS = 600_000;
/** About a quarter of an hour, after which the screen may sleep and spare the battery. */
const MOST_FRUITLESS_TRIES = 35;

/** How long to wait after so many tries in a row that brought nothing, or null to stop trying. */
export function waitAfter(problem: Problem, fruitlessTries: number): number | null {
  if (fruitlessTries > MOST_FRUITLESS_TRIES) return null;
  const asked = 'retryAfterMs' in problem ? (problem.retryAfterMs ?? 0) : 0;
  const own = fruitlessTries === 0 ? 0 : FIRST_WAIT_MS * 2 ** (fruitlessTries - 1);
  return Math.max(Math.min(own, LONGEST_WAIT_MS), Math.min(asked, LONGEST_RETRY_AFTER_MS));
}

/** Ends early when the signal aborts. */
export function waitUnlessAborted(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
  });
}
