import TinyQueue from 'tinyqueue';
import { createPacer } from '../async/pacer';
import type { LinePoint } from '../geo/coordinates';
import type { TrekRoute } from '../pack/route';
import { lineOf, metresFrom } from './course';
import { findJunctions, type Spot } from './junctions';
import { effortOver, pointAlong, stretchOf, type Effort, type TrailLine } from './stretch';

interface Fork extends Spot {
  links: { to: Fork; metres: number; isAcross: boolean }[];
}

/** The pack's routes, joined wherever they meet. */
export interface TrailNetwork {
  lines: TrailLine[];
  /** For each line, in walking order. */
  forks: Fork[][];
}

/** The first step of the shortest way from a spot to the goal, and that way's length. */
interface Way {
  from: Spot;
  metres: number;
  onward: Way | null;
  /** The step crosses a junction instead of following the line. */
  isAcross?: boolean;
}

function link(a: Fork, b: Fork, metres: number, isAcross: boolean): void {
  a.links.push({ to: b, metres, isAcross });
  b.links.push({ to: a, metres, isAcross });
}

export async function buildNetwork(routes: readonly TrekRoute[]): Promise<TrailNetwork> {
  const pace = createPacer();
  const lines: TrailLine[] = [];
  for (const route of routes) {
    lines.push(lineOf(route));
    await pace();
  }
  const forks: Fork[][] = lines.map(() => []);
  const forkAt = (spot: Spot): Fork => {
    const fork = { ...spot, links: [] };
    forks[spot.lineNo]!.push(fork);
    return fork;
  };
  for (const [a, b] of await findJunctions(lines)) {
    // Stepping across costs its length, or a way could shave each bend by changing lines.
    const [lon, lat] = pointAlong(lines[a.lineNo]!, a.alongM);
    const metres = metresFrom({ lon, lat }, pointAlong(lines[b.lineNo]!, b.alongM));
    link(forkAt(a), forkAt(b), metres, true);
    await pace();
  }
  for (const onLine of forks) {
    onLine.sort((a, b) => a.alongM - b.alongM);
    onLine.forEach((fork, index) => {
      const before = onLine[index - 1];
      if (before) link(before, fork, fork.alongM - before.alongM, false);
    });
    await pace();
  }
  return { lines, forks };
}

function forksAround({ forks }: TrailNetwork, { lineNo, alongM }: Spot): Fork[] {
  const onLine = forks[lineNo]!;
  const after = onLine.findIndex((fork) => fork.alongM >= alongM);
  return after < 0 ? onLine.slice(-1) : onLine.slice(Math.max(0, after - 1), after + 1);
}

function extended(way: Way, from: Spot): Way {
  return { from, metres: way.metres + Math.abs(from.alongM - way.from.alongM), onward: way };
}

function effortOf({ lines }: TrailNetwork, way: Way): Effort {
  const stretches: LinePoint[][] = [];
  let start = way.from;
  for (let step: Way | null = way; step; step = step.onward) {
    if (step.onward && !step.isAcross) continue;
    stretches.push(stretchOf(lines[start.lineNo]!, start.alongM, step.from.alongM));
    start = step.onward?.from ?? start;
  }
  return effortOver(stretches.flat(), way.metres);
}

/** The shortest walk from any of some spots, or null if no routes join them to the goal. */
export type WayFinder = (starts: readonly Spot[]) => Effort | null;

/** Searches outward from the goal once, so that each new fix only has to look its way up. */
export async function findWaysTo(
  network: TrailNetwork,
  goals: readonly Spot[],
): Promise<WayFinder> {
  const pace = createPacer();
  const arrivals: Way[] = goals.map((from) => ({ from, metres: 0, onward: null }));
  const queue = new TinyQueue<Way & { from: Fork }>([], (a, b) => a.metres - b.metres);
  for (const arrival of arrivals) {
    for (const from of forksAround(network, arrival.from)) {
      queue.push({ ...extended(arrival, from), from });
    }
  }
  const shortest = new Map<Fork, Way>();
  for (let way = queue.pop(); way; way = queue.pop()) {
    if (shortest.has(way.from)) continue;
    shortest.set(way.from, way);
    for (const { to, metres, isAcross } of way.from.links) {
      if (shortest.has(to)) continue;
      queue.push({ from: to, metres: way.metres + metres, onward: way, isAcross });
    }
    if (shortest.size % 64 === 0) await pace();
  }
  return (starts) => {
    const ways = starts.flatMap((start) =>
      [
        ...arrivals.filter(({ from }) => from.lineNo === start.lineNo),
        ...forksAround(network, start).flatMap((fork) => shortest.get(fork) ?? []),
      ].map((way) => extended(way, start)),
    );
    const best = ways.sort((a, b) => a.metres - b.metres)[0];
    return best ? effortOf(network, best) : null;
  };
}
