import Flatbush from 'flatbush';
import { extentOf, type Located, type LonLat } from '@core/geo/coordinates';
import { lineMetres } from '@core/geo/distance';
import type { OsmLine } from '../sources/model';
import type { Candidate } from './candidate';
import { namesOf } from './names';
import { indexByPlace } from './nearby';

/** A longer bridge spans a gorge, and its water is out of reach. */
const LOW_BRIDGE_M = 40;
const ON_BRIDGE_M = 25;

interface Segment {
  from: Located;
  to: Located;
}

function segmentsOf(line: readonly Located[]): Segment[] {
  return line.slice(1).map((to, index) => ({ from: line[index]!, to }));
}

function crossingOf(a: Segment, b: Segment): LonLat | null {
  const [ax, ay] = [a.to[0] - a.from[0], a.to[1] - a.from[1]];
  const [bx, by] = [b.to[0] - b.from[0], b.to[1] - b.from[1]];
  const [gapX, gapY] = [b.from[0] - a.from[0], b.from[1] - a.from[1]];
  const turn = ax * by - ay * bx;
  const alongA = (gapX * by - gapY * bx) / turn;
  const alongB = (gapX * ay - gapY * ax) / turn;
  // Parallel segments divide by zero and fail both tests.
  const isOnBoth = alongA >= 0 && alongA <= 1 && alongB >= 0 && alongB <= 1;
  return isOnBoth ? [a.from[0] + alongA * ax, a.from[1] + alongA * ay] : null;
}

function crossingsWith(streams: OsmLine[]): (line: readonly Located[]) => Candidate[] {
  const reaches = streams.flatMap(({ tags, line }) =>
    segmentsOf(line).map((segment) => ({ ...segment, tags })),
  );
  if (reaches.length === 0) return () => [];
  const index = new Flatbush(reaches.length);
  for (const { from, to } of reaches) index.add(...extentOf([from, to]));
  index.finish();
  return (line) =>
    segmentsOf(line).flatMap((step) =>
      index.search(...extentOf([step.from, step.to])).flatMap((found): Candidate[] => {
        const reach = reaches[found]!;
        const at = crossingOf(step, reach);
        if (!at) return [];
        const { name } = namesOf(reach.tags);
        return [{ type: 'water', waterKind: 'stream', at, name: name && `${name} crossing` }];
      }),
    );
}

/** Where a route crosses a stream that runs all year, in the open and within reach. */
export function streamCrossings(routeLines: readonly Located[][], mapped: OsmLine[]): Candidate[] {
  const crossings = crossingsWith(
    mapped.filter(
      ({ tags }) =>
        tags.waterway === 'stream' &&
        [tags.intermittent, tags.seasonal, tags.tunnel].every((value) => !value || value === 'no'),
    ),
  );
  const highBridges = mapped.filter(
    ({ tags, line }) =>
      tags.highway && tags.bridge && tags.bridge !== 'no' && lineMetres(line) > LOW_BRIDGE_M,
  );
  const overGorge = indexByPlace(
    highBridges.flatMap(({ line }) => crossings(line)),
    ({ at }) => at,
  );
  return routeLines.flatMap(crossings).filter(({ at }) => overGorge(at, ON_BRIDGE_M).length === 0);
}
