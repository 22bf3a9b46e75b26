// Where a fine elevation file meets a coarse one, the fine detail thins out instead of stopping.
import type { ContourStep } from '@core/map/tileSchema';
import { contourStepFor, stepOfLevel, type Contour } from './contours';
import { metresPerPixel, pixelAt, type HeightGrid, type SurveyedGrid } from './heightGrid';
import { stretchesOf } from './shapes';

/** How far into the fine terrain a seam is felt. */
const BAND_M = 4000;
const STRENGTH_STEPS = 5;

/**
 * Where a line starts to fade and where it is gone, as the nearness of the seam from 0 to 1.
 * The closest lines go first, so the spacing widens by stages.
 */
const FADES: Partial<Record<ContourStep, [from: number, to: number]>> = {
  25: [0.15, 0.7],
  50: [0.4, 0.92],
  100: [0.6, 1.05],
  200: [0.6, 1.05],
};

export interface Seam {
  coarseCellM: number;
  /** For each pixel, 0 a band's width into the fine side, 1 on the seam and 2 as far beyond. */
  nearness: Float32Array;
}

/** The mean of the square `radius` pixels around each pixel. The edge's values carry on past it. */
function blurred(values: Float32Array, width: number, radius: number): Float32Array {
  const height = values.length / width;
  const means = new Float32Array(values.length);
  const columnSums = new Float64Array(width);
  const addRow = (y: number, sign: number): void => {
    const start = Math.max(0, Math.min(height - 1, y)) * width;
    for (let x = 0; x < width; x++) columnSums[x]! += sign * values[start + x]!;
  };
  const area = (2 * radius + 1) ** 2;
  for (let y = -radius; y < radius; y++) addRow(y, 1);
  for (let y = 0; y < height; y++) {
    addRow(y + radius, 1);
    let sum = 0;
    for (let x = -radius; x < radius; x++) sum += columnSums[Math.max(0, Math.min(width - 1, x))]!;
    for (let x = 0; x < width; x++) {
      sum += columnSums[Math.min(width - 1, x + radius)]!;
      means[y * width + x] = sum / area;
      sum -= columnSums[Math.max(0, x - radius)]!;
    }
    addRow(y - radius, -1);
  }
  return means;
}

/** Finest first. Nearness is a share of coarse ground, so a small void fades nothing around it. */
export function seamsOf(grid: SurveyedGrid): Seam[] {
  const { cellMetres, width } = grid;
  const found = new Set<number>();
  for (let i = 0; i < cellMetres.length; i++) {
    if (cellMetres[i] !== cellMetres[i - 1]) found.add(cellMetres[i]!);
  }
  const cells = [...found].sort((a, b) => a - b);
  const radius = Math.round(BAND_M / metresPerPixel(grid));
  return cells.slice(1).map((coarseCellM) => {
    const coarse = new Float32Array(cellMetres.length);
    for (let i = 0; i < coarse.length; i++) if (cellMetres[i]! >= coarseCellM) coarse[i] = 2;
    return { coarseCellM, nearness: blurred(coarse, width, radius) };
  });
}

/** Heights for the shading alone, which grow as smooth as the coarse file's towards a seam. */
export function softenedAtSeams(grid: HeightGrid, seams: Seam[]): HeightGrid {
  const metres = grid.metres.slice();
  for (const { coarseCellM, nearness } of seams) {
    const radius = Math.round(coarseCellM / metresPerPixel(grid) / 2);
    const smooth = blurred(metres, grid.width, radius);
    for (let i = 0; i < metres.length; i++) {
      const near = nearness[i]!;
      // It dies away quickly on the coarse side: stopping dead would leave a step.
      const share = near <= 1 ? near * (2 - near) : 1 - 3 * (near - 1);
      if (share > 0) metres[i]! += share * (smooth[i]! - metres[i]!);
    }
  }
  return { ...grid, metres };
}

/** Cuts the contours that end at a seam into stretches of falling strength. No line moves. */
export function fadedAtSeams(contours: Contour[], grid: HeightGrid, seams: Seam[]): Contour[] {
  return contours.flatMap((contour) => {
    const { metres, path } = contour;
    const step = stepOfLevel(metres);
    const seam = seams.find(({ coarseCellM }) => contourStepFor(coarseCellM) > step);
    if (!seam) return contour;
    const [from, to] = FADES[step]!;
    const stretches = stretchesOf(path, (x, y) => {
      const left = (to - seam.nearness[pixelAt(grid, x, y)]!) / (to - from);
      return Math.max(0, Math.min(1, Math.round(left * STRENGTH_STEPS) / STRENGTH_STEPS));
    });
    return stretches
      .filter(({ value }) => value > 0)
      .map(({ path, value }) => (value < 1 ? { metres, path, strength: value } : { metres, path }));
  });
}
