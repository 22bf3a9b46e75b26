import { nepalDay } from '@core/format/calendar';
import type { LinePoint } from '@core/geo/coordinates';
import { metresApart, pointsTowards } from '../line/geometry';
import type { FootprintIndex } from '../recordings';

const REACH_M = 100;
const SPACING_M = 20;

/** The share of a line, 0 to 1, that was walked in `month` or later. */
export interface Coverage {
  month: string;
  covered: number;
}

/** One entry for each month that adds to the coverage, newest first. */
export function coverageOf(line: readonly LinePoint[], walked: FootprintIndex): Coverage[] {
  const metresByMonth = new Map<string, number>();
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1]!, line[index]!];
    const points = pointsTowards(from, to, SPACING_M);
    const stepM = metresApart(from, to) / points.length;
    for (const at of points) {
      lengthM += stepM;
      const newestMs = walked
        .within(at, REACH_M)
        .reduce((newest, { timeMs }) => Math.max(newest, timeMs ?? 0), 0);
      if (newestMs === 0) continue;
      const month = nepalDay(newestMs).slice(0, 7);
      metresByMonth.set(month, (metresByMonth.get(month) ?? 0) + stepM);
    }
  }
  let coveredM = 0;
  return [...metresByMonth.keys()]
    .sort()
    .reverse()
    .map((month) => {
      coveredM += metresByMonth.get(month)!;
      return { month, covered: Math.round((coveredM / lengthM) * 1000) / 1000 };
    })
    .filter(({ covered }, index, all) => covered > (all[index - 1]?.covered ?? 0));
}
