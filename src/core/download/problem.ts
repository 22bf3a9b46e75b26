/** These may clear up by themselves, so the download tries again. */
const PASSING = ['offline', 'unreachable', 'busy', 'signIn', 'missing', 'garbled'] as const;

export type Problem =
  | { kind: (typeof PASSING)[number]; retryAfterMs?: number }
  | { kind: 'space'; neededBytes: number; freeBytes: number }
  | { kind: 'mobileData' | 'storage' | 'checksum' | 'invalid' | 'newerFormat' | 'tooLarge' };

export class PackError extends Error {
  constructor(readonly problem: Problem) {
    super(`The pack could not be fetched or installed: ${problem.kind}`);
  }
}

/** The network's faults are all named where they arise, so what is left came from storage. */
export function problemOf(error: unknown): Problem {
  return error instanceof PackError ? error.problem : { kind: 'storage' };
}

export function mayPass({ kind }: Problem): boolean {
  return PASSING.some((passing) => passing === kind);
}
