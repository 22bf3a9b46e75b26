import { useEffect } from 'react';
import { loadSpending, useSpending } from '@state/spend/spending';

/** The spending log, read when a screen first needs it. */
export function useExpenses(): ReturnType<typeof useSpending.getState> {
  useEffect(() => {
    if (useSpending.getState().status !== 'ready') void loadSpending();
  }, []);
  return useSpending();
}
