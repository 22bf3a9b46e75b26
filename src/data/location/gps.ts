import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { fixFrom, type Fix } from '@core/location/fix';
import type { GpsReceiver } from '@core/location/positionWatcher';

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  // With a distance filter, standing still would look like a lost signal.
  distanceInterval: 0,
  // Otherwise Android refuses to start until the user accepts Google's network location.
  mayShowUserSettingsDialog: false,
};

const isAndroid = (): boolean => Platform.OS === 'android';

function fixOf({ coords, timestamp }: Location.LocationObject, atMs = timestamp): Fix | null {
  return fixFrom(coords, isAndroid() ? 'ellipsoid' : 'seaLevel', atMs);
}

export const gps: GpsReceiver = {
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted, status, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'precise';
  },

  async askPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async lastKnown() {
    const location = await Location.getLastKnownPositionAsync();
    return location && location.timestamp <= Date.now() ? fixOf(location) : null;
  },

  async watch(onFix, onBroken) {
    const onLocation = (location: Location.LocationObject): void => {
      // Android stamps a fix with satellite time, hours away from a clock that was set by hand.
      // iOS uses the phone's clock, and may open with an old position.
      const nowMs = Date.now();
      const fix = fixOf(location, isAndroid() ? nowMs : Math.min(location.timestamp, nowMs));
      if (fix) onFix(fix);
    };
    const subscription = await Location.watchPositionAsync(WATCH, onLocation, onBroken);
    return () => subscription.remove();
  },
};

/** Resolves to whether the system's settings opened. */
export async function openLocationSettings(): Promise<boolean> {
  try {
    const needsMainSwitch = isAndroid() && !(await Location.hasServicesEnabledAsync());
    await (needsMainSwitch
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings());
    return true;
  } catch {
    return false;
  }
}
