import type { Landmark, RouteDay, TrekRoute } from '../pack/route';
import { alongOf, textWidth, xOf, yOf, type Plot } from './plot';
import { heightAlong, indexAt, type Profile } from './profile';

/** A rest day has no length, and its shading still has to be seen. */
const NARROWEST_BAND = 8;

export interface DayMark {
  dayNo: number;
  /** Where the day ends, on the ridge line. */
  x: number;
  y: number;
  /** The middle of the day, or null where its number would touch the one before. */
  numberX: number | null;
  /** Set on an acclimatisation day. */
  band: { x: number; width: number } | null;
}

export function dayMarks(
  profile: Profile,
  days: readonly RouteDay[],
  plot: Plot,
  fontSize: number,
): DayMark[] {
  let freeFrom = -Infinity;
  return days.map(({ dayNo, startIndex, endIndex, isAcclimatisation }) => {
    const startX = xOf(plot, profile.running[startIndex]!);
    const x = xOf(plot, profile.running[endIndex]!);
    const middle = (startX + x) / 2;
    const half = textWidth(String(dayNo), fontSize) / 2;
    const fits = middle - half >= freeFrom;
    if (fits) freeFrom = middle + half + 5;
    const width = Math.max(NARROWEST_BAND, x - startX);
    const bandX = Math.max(plot.left, Math.min(plot.right - width, middle - width / 2));
    return {
      dayNo,
      x,
      y: yOf(plot, profile.line[endIndex]![2]),
      numberX: fits ? middle : null,
      band: isAcclimatisation ? { x: bandX, width } : null,
    };
  });
}

export interface NameMark {
  name: string;
  /** The place, on the ridge line. */
  x: number;
  y: number;
  /** The name's box: its left edge, width and baseline. */
  left: number;
  width: number;
  baseline: number;
}

function skylineOver(profile: Profile, plot: Plot, left: number, right: number): number {
  const [fromM, toM] = [alongOf(plot, left), alongOf(plot, right)];
  let highM = Math.max(heightAlong(profile, fromM), heightAlong(profile, toM));
  for (let index = indexAt(profile, fromM), end = indexAt(profile, toM); index < end; index++) {
    highM = Math.max(highM, profile.line[index]![2]);
  }
  return yOf(plot, highM);
}

/** Names the high point, then passes, then viewpoints, each as low as it can stand in clear sky. */
export function nameMarks(
  profile: Profile,
  route: Pick<TrekRoute, 'landmarks' | 'highPointName'>,
  plot: Plot,
  fontSize: number,
): NameMark[] {
  const highestFirst = (wanted: Landmark['kind']): Landmark[] =>
    route.landmarks
      .filter(({ kind }) => kind === wanted)
      .sort((a, b) => profile.line[b.index]![2] - profile.line[a.index]![2]);
  const places = [
    { name: route.highPointName, index: profile.highIndex },
    ...highestFirst('pass'),
    ...highestFirst('viewpoint'),
  ];
  const marks: NameMark[] = [];
  const isClear = ({ left, width, baseline }: NameMark): boolean =>
    marks.every(
      (other) =>
        left > other.left + other.width + 4 ||
        other.left > left + width + 4 ||
        Math.abs(baseline - other.baseline) > fontSize * 1.1,
    );
  for (const { name, index } of places) {
    if (marks.some((mark) => mark.name === name)) continue;
    const x = xOf(plot, profile.running[index]!);
    const y = yOf(plot, profile.line[index]![2]);
    const width = textWidth(name, fontSize);
    const options = [x - width / 2, x - width + 2, x - 2].map((wanted) => {
      const left = Math.max(plot.left, Math.min(plot.right - width, wanted));
      const baseline = skylineOver(profile, plot, left, left + width) - 8;
      return { name, x, y, left, width, baseline };
    });
    const [lowest] = options.filter(isClear).sort((a, b) => b.baseline - a.baseline);
    if (lowest) marks.push(lowest);
  }
  return marks;
}
