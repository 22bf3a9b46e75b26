import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useInstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';

export function leaveForMap(): void {
  usePreferences.setState({ hasSeenFirstRun: true });
  router.dismissTo('/');
}

/** Leads to Map once a new pack is in, but not from under a Safety card that is being read. */
export function useLeaveWhenInstalled(): void {
  const pack = useInstalledPack((installed) => installed.pack);
  const packAtFirst = useRef(pack);
  useFocusEffect(
    useCallback(() => {
      if (pack && pack !== packAtFirst.current) leaveForMap();
    }, [pack]),
  );
}
