import { heightIn, withThousands, type HeightUnit } from '../format/figures';
import { keyPoints, type Profile } from './profile';

/** A rectangle on the screen, and the distances and heights that it spans. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  lengthM: number;
  floorM: number;
  ceilingM: number;
}

export interface Tick {
  /** Pixels along the axis. */
  at: number;
  text: string;
}

export function xOf({ left, right, lengthM }: Plot, alongM: number): number {
  return left + (alongM / lengthM) * (right - left);
}

export function yOf({ top, bottom, floorM, ceilingM }: Plot, heightM: number): number {
  return bottom - ((heightM - floorM) / (ceilingM - floorM)) * (bottom - top);
}

export function alongOf({ left, right, lengthM }: Plot, x: number): number {
  return Math.max(0, Math.min(1, (x - left) / (right - left))) * lengthM;
}

/** SVG paths of the ridge line and of the ground under it, with no more points than pixels. */
export function ridgePaths(profile: Profile, plot: Plot): { ridge: string; ground: string } {
  const endX = xOf(plot, profile.lengthM);
  const tenth = (pixels: number): number => Math.round(pixels * 10) / 10;
  // The ground takes two more points than the ridge.
  const points = keyPoints(profile, endX - plot.left - 2).map(
    (index) =>
      `${tenth(xOf(plot, profile.running[index]!))} ${tenth(yOf(plot, profile.line[index]![2]))}`,
  );
  const ridge = `M${points.join('L')}`;
  return { ridge, ground: `${ridge}L${tenth(endX)} ${plot.bottom}L${plot.left} ${plot.bottom}Z` };
}

/** Multiples of 1, 2 or 5 times a power of ten, at most about `count` of them. */
function roundValues(from: number, to: number, count: number): number[] {
  const least = Math.max(1, (to - from) / Math.max(1, count));
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= least)!;
  const values: number[] = [];
  for (let value = Math.ceil(from / step) * step; value <= to; value += step) values.push(value);
  return values;
}

export interface Frame {
  plot: Plot;
  heightTicks: Tick[];
  distanceTicks: Tick[];
}

export interface FrameSize {
  width: number;
  height: number;
  fontSize: number;
  unit: HeightUnit;
}

/** Source Sans averages just under half an em a character. */
export const textWidth = (text: string, fontSize: number): number => text.length * fontSize * 0.5;

/** Axes that hold every one of the profiles, with room above for names and below for days. */
export function frameFor(profiles: readonly Profile[], size: FrameSize): Frame {
  const { width, height, fontSize, unit } = size;
  const lowM = Math.min(...profiles.map((profile) => profile.lowM));
  const ceilingM = Math.max(lowM + 100, ...profiles.map((profile) => profile.highM));
  const plot: Plot = {
    left: Math.round(textWidth(withThousands(heightIn(unit, ceilingM)), fontSize) + 6),
    right: width - 6,
    top: 2 * fontSize,
    bottom: height - 1.6 * fontSize,
    lengthM: Math.max(1, ...profiles.map((profile) => profile.lengthM)),
    floorM: lowM - (ceilingM - lowM) * 0.16,
    ceilingM,
  };
  const heights = roundValues(
    // The foot of the axis is left for the row of day numbers.
    heightIn(unit, lowM - (ceilingM - lowM) * 0.04),
    heightIn(unit, ceilingM),
    (plot.bottom - plot.top) / (2 * fontSize),
  );
  const kms = roundValues(0, plot.lengthM / 1000, (plot.right - plot.left) / (3.2 * fontSize));
  return {
    plot,
    heightTicks: heights.map((value) => ({
      at: yOf(plot, value / heightIn(unit, 1)),
      text: withThousands(value),
    })),
    distanceTicks: kms
      .map((km) => ({ at: xOf(plot, km * 1000), text: km === 0 ? '0 km' : withThousands(km) }))
      .filter(({ at, text }) => at + textWidth(text, fontSize) / 2 <= width),
  };
}
