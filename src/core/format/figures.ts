export type HeightUnit = 'm' | 'ft';

export const FEET_PER_METRE = 1 / 0.3048;

/** Keeps a figure and its unit on one line. */
const NO_BREAK = '\u00a0';

/** The same on every phone, whatever its locale. */
export function withThousands(value: number): string {
  return String(Math.round(value) || 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function heightIn(unit: HeightUnit, metres: number): number {
  return unit === 'ft' ? metres * FEET_PER_METRE : metres;
}

export function heightText(metres: number, unit: HeightUnit): string {
  return `${withThousands(heightIn(unit, metres))}${NO_BREAK}${unit}`;
}

/** Distances are metric whatever the height unit, as Nepal's signposts are. */
export function distanceText(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10}${NO_BREAK}m`;
  const km = metres / 1000;
  return `${km < 99.95 ? km.toFixed(1) : withThousands(km)}${NO_BREAK}km`;
}

/** A walking time, to five minutes. */
export function hoursText(hours: number): string {
  const minutes = Math.round(hours * 12) * 5;
  const whole = Math.floor(minutes / 60);
  const parts = [
    whole > 0 && `${whole} h`,
    (minutes % 60 > 0 || whole === 0) && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ').replace(/ /g, NO_BREAK);
}

export function sizeText(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)}${NO_BREAK}GB`;
  if (bytes >= 1e6) return `${(bytes / 1e6).toFixed(1)}${NO_BREAK}MB`;
  return `${Math.round(bytes / 1e3)}${NO_BREAK}kB`;
}

export function countText(count: number, singular: string): string {
  return `${withThousands(count)} ${singular}${count === 1 ? '' : 's'}`;
}
