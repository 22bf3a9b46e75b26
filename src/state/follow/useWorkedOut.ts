import { useEffect, useState } from 'react';

/** The result of paced work, or null until it is done. `work` must keep its identity. */
export function useWorkedOut<Result>(work: (() => Promise<Result>) | null): Result | null {
  const [done, setDone] = useState<{ work: unknown; result: Result } | null>(null);
  useEffect(() => {
    let isWanted = true;
    void work?.().then((result) => isWanted && setDone({ work, result }));
    return () => {
      isWanted = false;
    };
  }, [work]);
  return done && done.work === work ? done.result : null;
}
