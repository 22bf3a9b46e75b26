import { heightText } from '../format/figures';
import { ageText, type Fix } from '../location/fix';

/** Five decimals are about a metre. */
function degreesText(degrees: number, positive: string, negative: string): string {
  return `${Math.abs(degrees).toFixed(5)}° ${degrees < 0 ? negative : positive}`;
}

export const latitudeText = (fix: Fix): string => degreesText(fix.lat, 'N', 'S');
export const longitudeText = (fix: Fix): string => degreesText(fix.lon, 'E', 'W');

/** How far to trust the position. */
export function fixQualityText(fix: Fix, ageMs: number): string {
  const reach = fix.accuracyM === null ? '' : `, accurate to ${heightText(fix.accuracyM, 'm')}`;
  return `GPS fix ${ageText(ageMs)}${reach}`;
}

/** For a message to a rescuer, and so in metres whatever the phone's own setting. */
export function positionReport(fix: Fix, ageMs: number): string {
  return [
    `Position: ${latitudeText(fix)}, ${longitudeText(fix)}`,
    `Altitude: ${fix.altitudeM === null ? 'unknown' : heightText(fix.altitudeM, 'm')}`,
    fixQualityText(fix, ageMs),
  ].join('\n');
}
