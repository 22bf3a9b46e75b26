import { fixFrom } from '@core/location/fix';
import type { GpsReceiver } from '@core/location/positionWatcher';

// Not through expo-location: its web build mixes up its own watch ids with the browser's, and
// reports no errors.

const ACCESS = { granted: 'precise', prompt: 'unasked', denied: 'denied' } as const;

export const gps: GpsReceiver = {
  async access() {
    return ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
  },

  askPermission() {
    return new Promise((resolve) => {
      const answered = (): void => resolve();
      navigator.geolocation.getCurrentPosition(answered, answered, { timeout: 0 });
    });
  },

  lastKnown: async () => null,

  async watch(onFix, onBroken) {
    const datum = navigator.userAgent.includes('Android') ? 'ellipsoid' : 'seaLevel';
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        const fix = fixFrom(coords, datum, Date.now());
        if (fix) onFix(fix);
      },
      (error) => error.code === error.PERMISSION_DENIED && onBroken(),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};

/** A page cannot open the browser's settings. */
export async function openLocationSettings(): Promise<boolean> {
  return false;
}
