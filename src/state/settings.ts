import type { HeightUnit } from '@core/format/figures';
import { createRemembered } from './remembered';

interface Preferences {
  units: HeightUnit;
  analyticsOn: boolean;
  /** ISO time of the last answered update check. */
  lastPackCheck: string | null;
  hasSeenFirstRun: boolean;
}

export const usePreferences = createRemembered<Preferences>('settings', {
  units: 'm',
  analyticsOn: false,
  lastPackCheck: null,
  hasSeenFirstRun: false,
});

export function useHeightUnit(): HeightUnit {
  return usePreferences((preferences) => preferences.units);
}
