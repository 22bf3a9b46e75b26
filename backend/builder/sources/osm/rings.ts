import type { LonLat } from '@core/geo/coordinates';

export function ringContains(ring: readonly LonLat[], [lon, lat]: LonLat): boolean {
  let isInside = false;
  let from = ring[ring.length - 1]!;
  for (const to of ring) {
    if (from[1] > lat !== to[1] > lat) {
      const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (lon < crossingLon) isInside = !isInside;
    }
    from = to;
  }
  return isInside;
}

/** Twice the ring's area in square degrees, positive when it runs anticlockwise. */
function signedSize(ring: readonly LonLat[]): number {
  let sum = 0;
  for (let i = 1; i < ring.length; i++) {
    sum += (ring[i - 1]![0] - ring[i]![0]) * (ring[i - 1]![1] + ring[i]![1]);
  }
  return sum;
}

export const isClosed = (nodeIds: readonly number[]): boolean =>
  nodeIds.length >= 4 && nodeIds[0] === nodeIds[nodeIds.length - 1];

/** Joins ways end to end, in whatever order and direction they come. Open chains are dropped. */
export function joinIntoRings(ways: readonly number[][]): number[][] {
  const rings = ways.filter(isClosed);
  const loose = new Set(ways.filter((way) => !isClosed(way)));
  const endingAt = new Map<number, number[][]>();
  for (const way of loose) {
    for (const end of [way[0]!, way.at(-1)!])
      endingAt.set(end, [...(endingAt.get(end) ?? []), way]);
  }
  for (const first of loose) {
    loose.delete(first);
    const chain = [...first];
    while (!isClosed(chain)) {
      const end = chain.at(-1)!;
      const next = endingAt.get(end)?.find((way) => loose.has(way));
      if (!next) break;
      loose.delete(next);
      for (const id of (next[0] === end ? next : [...next].reverse()).slice(1)) chain.push(id);
    }
    if (isClosed(chain)) rings.push(chain);
  }
  return rings;
}

/** Outer rings run anticlockwise and holes clockwise, as in GeoJSON. */
export function wound(ring: LonLat[], role: 'outer' | 'inner'): LonLat[] {
  return signedSize(ring) > 0 === (role === 'outer') ? ring : ring.reverse();
}

/** Gives each hole to the smallest outer ring around it, so an island keeps its own pond. */
export function nestRings(outers: LonLat[][], inners: LonLat[][]): LonLat[][][] {
  const polygons = outers
    .map((ring) => ({ rings: [wound(ring, 'outer')], size: Math.abs(signedSize(ring)) }))
    .sort((a, b) => a.size - b.size);
  for (const hole of inners) {
    const holeSize = Math.abs(signedSize(hole));
    // A hole may touch its outer ring at one node, so two are tried.
    const probes = [hole[0]!, hole[hole.length >> 1]!];
    polygons
      .find(
        ({ rings, size }) => size > holeSize && probes.some((at) => ringContains(rings[0]!, at)),
      )
      ?.rings.push(wound(hole, 'inner'));
  }
  return polygons.map(({ rings }) => rings);
}
