import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Problem } from '@core/download/problem';
import { useConnection } from '@state/connection';
import { lookUpPack, readFreeBytes, usePackStatus } from '@state/pack/download';

/** Asks the server for the pack's size while that is unknown, and returns why it could not. */
export function useLookUpProblem(): Problem | null {
  const isUnknown = usePackStatus(({ state, offer }) => state === 'none' && !offer);
  const network = useConnection(({ kind }) => kind);
  const [problem, setProblem] = useState<Problem | null>(null);
  useEffect(() => {
    if (!isUnknown) return;
    let isCurrent = true;
    void lookUpPack().then((found) => isCurrent && setProblem(found));
    return () => void (isCurrent = false);
  }, [isUnknown, network]);
  return isUnknown ? problem : null;
}

/** Read again at each change of state, and when the user comes back from freeing some. */
export function useFreeBytes(): number | null {
  const state = usePackStatus((status) => status.state);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    const read = (): void => void readFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    read();
    const returns = AppState.addEventListener('change', read);
    return () => returns.remove();
  }, [state]);
  return freeBytes;
}
