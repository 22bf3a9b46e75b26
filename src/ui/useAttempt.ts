import { useRef, useState } from 'react';

interface Attempt {
  hasFailed: boolean;
  /** Does nothing while an earlier call is still running, so a double tap acts once. */
  attempt: (work: () => Promise<void>) => void;
}

export function useAttempt(): Attempt {
  const [hasFailed, setFailed] = useState(false);
  const isRunning = useRef(false);
  function attempt(work: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailed(false);
    work()
      .catch(() => setFailed(true))
      .finally(() => (isRunning.current = false));
  }
  return { hasFailed, attempt };
}
