import { liesWithin, type Extent } from '../geo/coordinates';

const NEPAL: Extent = [80, 26, 88.5, 30.5];
const STEP_DEGREES = 0.5;

/** Metres by which sea level (EGM96) lies below the WGS 84 ellipsoid. Rows run south to north. */
const DEPTHS = [
  [61, 62, 62, 63, 64, 65, 66, 66, 66, 66, 65, 65, 64, 63, 62, 60, 58, 55],
  [63, 64, 64, 65, 66, 67, 68, 68, 68, 67, 67, 66, 65, 63, 61, 58, 56, 54],
  [63, 64, 66, 66, 67, 67, 67, 67, 67, 66, 65, 63, 59, 54, 51, 49, 47, 45],
  [63, 65, 66, 66, 65, 65, 65, 63, 63, 61, 58, 54, 47, 39, 37, 36, 34, 32],
  [63, 64, 63, 62, 58, 56, 55, 53, 53, 51, 45, 39, 33, 29, 29, 30, 29, 28],
  [62, 61, 59, 56, 51, 46, 44, 43, 39, 37, 33, 29, 27, 27, 28, 29, 30, 30],
  [55, 53, 48, 44, 40, 35, 34, 33, 31, 29, 29, 29, 30, 30, 30, 30, 31, 32],
  [49, 45, 38, 32, 28, 26, 25, 26, 28, 28, 28, 29, 30, 30, 30, 31, 32, 33],
  [35, 33, 29, 27, 25, 25, 26, 27, 27, 27, 28, 29, 30, 30, 30, 30, 31, 32],
  [21, 24, 23, 24, 25, 25, 26, 27, 27, 27, 29, 30, 30, 31, 31, 31, 32, 33],
];

/** Metres to add to a height above the ellipsoid to get height above sea level. Null beyond Nepal. */
export function geoidCorrectionM(lon: number, lat: number): number | null {
  if (!liesWithin(NEPAL, lon, lat)) return null;
  const x = (lon - NEPAL[0]) / STEP_DEGREES;
  const y = (lat - NEPAL[1]) / STEP_DEGREES;
  const blend = (at: number, valueAt: (index: number) => number): number =>
    valueAt(Math.floor(at)) * (1 - (at % 1)) + valueAt(Math.ceil(at)) * (at % 1);
  return blend(y, (row) => blend(x, (column) => DEPTHS[row]![column]!));
}
