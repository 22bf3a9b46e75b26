import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useInstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';
import { NoRegion } from './NoRegion';

export function MapTab(): ReactElement | null {
  const status = useInstalledPack((installed) => installed.status);
  const hasSeenFirstRun = usePreferences((preferences) => preferences.hasSeenFirstRun);
  if (status === 'loading') return null;
  return status === 'ready' || hasSeenFirstRun ? <NoRegion /> : <Redirect href="/download" />;
}
