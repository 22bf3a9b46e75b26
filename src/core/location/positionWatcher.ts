import type { Fix } from './fix';

const SEARCHING_AFTER_MS = 30_000;
const FIX_LIFE_MS = 10 * 60_000;
const TICK_MS = 1000;

/** unasked: the user has not been asked yet. switchedOff: location is off for the whole phone. */
export type GpsAccess = 'unasked' | 'denied' | 'switchedOff' | 'approximate' | 'precise';

export interface GpsReceiver {
  access(): Promise<GpsAccess>;
  /** Shows the system's question, where the system still allows it. */
  askPermission(): Promise<void>;
  lastKnown(): Promise<Fix | null>;
  /** Resolves to a function that ends the watch. After `onBroken` no more fixes come. */
  watch(onFix: (fix: Fix) => void, onBroken: () => void): Promise<() => void>;
}

export interface PositionState {
  status: 'starting' | 'off' | 'searching' | 'found';
  /** The latest fix, while it is under 10 minutes old. */
  fix: Fix | null;
  /** The age of a fix that is no longer current, in steps of 30 s; otherwise null. */
  staleMs: number | null;
  isApproximate: boolean;
}

export const NO_POSITION: PositionState = {
  status: 'starting',
  fix: null,
  staleMs: null,
  isApproximate: false,
};

const isAllowed = (access: GpsAccess | null): boolean =>
  access === 'precise' || access === 'approximate';

function stateAt(
  nowMs: number,
  sinceMs: number,
  access: GpsAccess | null,
  latest: Fix | null,
): PositionState {
  if (access !== null && !isAllowed(access)) return { ...NO_POSITION, status: 'off' };
  const isApproximate = access === 'approximate';
  // A fix from the future means that the clock was changed, and its age is unknown.
  const ageMs = latest && latest.atMs <= nowMs ? nowMs - latest.atMs : Infinity;
  if (ageMs < SEARCHING_AFTER_MS) {
    return { status: 'found', fix: latest, staleMs: null, isApproximate };
  }
  const isKept = ageMs < FIX_LIFE_MS;
  return {
    status: nowMs - sinceMs < SEARCHING_AFTER_MS ? 'starting' : 'searching',
    fix: isKept ? latest : null,
    staleMs: isKept ? ageMs - (ageMs % SEARCHING_AFTER_MS) : null,
    isApproximate,
  };
}

/**
 * Runs the receiver until the returned function is called, and reports the state every second and
 * at every fix. That function returns the latest fix, to be given to the next run.
 */
export function watchPositionState(
  receiver: GpsReceiver,
  earlierFix: Fix | null,
  report: (state: PositionState) => void,
): () => Fix | null {
  let latest = earlierFix;
  let access: GpsAccess | null = null;
  let sinceMs = Date.now();
  let endWatch: (() => void) | null = null;
  let wasFound = false;
  let isChecking = false;
  let isStopped = false;

  const current = (): PositionState => stateAt(Date.now(), sinceMs, access, latest);
  const publish = (): void => void (isStopped || report(current()));

  function take(fix: Fix | null): void {
    // The system may open with a remembered position that is older than ours.
    if (fix && !(latest && fix.atMs < latest.atMs && latest.atMs <= Date.now())) latest = fix;
    publish();
  }

  function dropWatch(): void {
    endWatch?.();
    endWatch = null;
  }

  async function followAccess(): Promise<void> {
    const before = access;
    access = await receiver.access();
    if (access !== before) dropWatch();
    if (before !== null && !isAllowed(before)) sinceMs = Date.now();
    publish();
    if (isStopped || endWatch || !isAllowed(access)) return;
    receiver.lastKnown().then(take, () => undefined);
    endWatch = await receiver.watch(take, dropWatch);
    if (isStopped) dropWatch();
  }

  // Neither system says when location is switched on or off, so it is asked until fixes flow.
  function tick(): void {
    publish();
    const isFound = current().status === 'found';
    // iOS may pause the watch of someone who stands still, and a new one wakes it.
    if (wasFound && !isFound) dropWatch();
    wasFound = isFound;
    if (isChecking || (endWatch && isFound)) return;
    isChecking = true;
    followAccess()
      .catch(() => undefined) // The next tick tries again; meanwhile the state says "searching".
      .finally(() => (isChecking = false));
  }

  const timer = setInterval(tick, TICK_MS);
  tick();
  return () => {
    isStopped = true;
    clearInterval(timer);
    dropWatch();
    return latest;
  };
}
