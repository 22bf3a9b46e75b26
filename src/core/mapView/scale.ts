import { metresPerDp, type MapCamera } from './camera';

const LONGEST_DP = 96;

/** The longest round distance that fits a scale bar, and its length on the screen. */
export function mapScale({ center, zoom }: MapCamera): { text: string; widthDp: number } {
  const perDp = metresPerDp(center[1], zoom);
  const longest = perDp * LONGEST_DP;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = [5 * power, 2 * power].find((round) => round <= longest) ?? power;
  return {
    text: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
    widthDp: Math.round(metres / perDp),
  };
}
