import { createPacer } from '../async/pacer';

export interface Progress {
  /** Called with the share done, 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

export class ImportCancelled extends Error {}

/** Runs a job that yields its own share done, as the part `from` to `to` of a longer one. */
export async function runSteps<Result>(
  job: Generator<number, Result>,
  { onProgress, signal }: Progress,
  from: number,
  to: number,
): Promise<Result> {
  const pace = createPacer();
  for (;;) {
    if (signal?.aborted) throw new ImportCancelled();
    const step = job.next();
    if (step.done) return step.value;
    onProgress?.(from + (to - from) * step.value);
    await pace();
  }
}
