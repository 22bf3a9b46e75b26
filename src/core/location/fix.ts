import { geoidCorrectionM } from './geoid';

export interface Fix {
  lon: number;
  lat: number;
  accuracyM: number | null;
  /** Above sea level. */
  altitudeM: number | null;
  /** On the phone's own clock. */
  atMs: number;
}

/** A position as the system reports it. */
interface GpsReading {
  longitude: number;
  latitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
}

/** Android measures altitude from the ellipsoid, everything else from sea level. */
type AltitudeDatum = 'ellipsoid' | 'seaLevel';

function seaLevelAltitude(reading: GpsReading, datum: AltitudeDatum): number | null {
  const { altitude, altitudeAccuracy } = reading;
  // iOS marks an invalid altitude with a negative accuracy.
  if (altitude === null || !Number.isFinite(altitude) || (altitudeAccuracy ?? 0) < 0) return null;
  if (datum === 'seaLevel') return Math.round(altitude);
  const correction = geoidCorrectionM(reading.longitude, reading.latitude);
  // Android gives 0 where it has no altitude.
  return altitude === 0 || correction === null ? null : Math.round(altitude + correction);
}

/** Null for a reading that holds no position, which iOS marks with a negative accuracy. */
export function fixFrom(reading: GpsReading, datum: AltitudeDatum, atMs: number): Fix | null {
  const { longitude: lon, latitude: lat, accuracy } = reading;
  if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90) || (accuracy ?? 0) < 0) return null;
  return {
    lon,
    lat,
    accuracyM: accuracy || null,
    altitudeM: seaLevelAltitude(reading, datum),
    atMs,
  };
}

/** "just now", "under 1 min ago", "4 min ago". */
export function ageText(ms: number): string {
  if (ms < 30_000) return 'just now';
  return ms < 60_000 ? 'under 1 min ago' : `${Math.floor(ms / 60_000)} min ago`;
}
