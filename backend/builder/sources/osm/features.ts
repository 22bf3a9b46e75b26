import type { LonLat } from '@core/geo/coordinates';
import type { OsmArea, OsmLine, Tags } from '../model';
import type { NodeTable } from './nodeTable';
import type { RawRelation, RawWay } from './pbfFile';
import { isClosed, joinIntoRings, nestRings, wound } from './rings';

const LINEAR_KEYS = ['highway', 'barrier', 'railway', 'aerialway', 'power'];
const LINEAR_NATURE = new Set<string | undefined>(['cliff', 'ridge', 'arete', 'tree_row']);

/** A closed way is an area unless its tags name a thing that runs in a loop. */
function enclosesArea(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no';
  if (tags.waterway) return tags.waterway === 'riverbank';
  return !LINEAR_NATURE.has(tags.natural) && !LINEAR_KEYS.some((key) => key in tags);
}

/** An extract may lack nodes beyond its edge. An outline closes across the gap. */
function ringOf(nodeIds: number[], nodes: NodeTable): LonLat[] | null {
  const ring: LonLat[] = [];
  for (let i = 1; i < nodeIds.length; i++) {
    const at = nodes.get(nodeIds[i - 1]!);
    if (at) ring.push(at);
  }
  if (ring.length < 3) return null;
  ring.push([...ring[0]!]);
  return ring;
}

/** A path breaks at missing nodes: a straight line across the gap would be a trail that is not there. */
function linesOf(id: number, tags: Tags, refs: number[], nodes: NodeTable): OsmLine[] {
  const lines: OsmLine[] = [];
  let line: LonLat[] = [];
  for (let i = 0; i <= refs.length; i++) {
    const at = i < refs.length ? nodes.get(refs[i]!) : undefined;
    if (at) {
      line.push(at);
      continue;
    }
    if (line.length >= 2) lines.push({ id, tags, nodeIds: refs.slice(i - line.length, i), line });
    line = [];
  }
  return lines;
}

export function assembleFeatures(
  nodes: NodeTable,
  ways: ReadonlyMap<number, RawWay>,
  multipolygons: Iterable<RawRelation>,
): { lines: OsmLine[]; areas: OsmArea[] } {
  const lines: OsmLine[] = [];
  const areas: OsmArea[] = [];
  for (const { id, tags, refs } of ways.values()) {
    if (!tags) continue;
    if (isClosed(refs) && enclosesArea(tags)) {
      const ring = ringOf(refs, nodes);
      if (ring) areas.push({ id, tags, polygons: [[wound(ring, 'outer')]] });
    } else {
      lines.push(...linesOf(id, tags, refs, nodes));
    }
  }
  for (const { id, tags = {}, members } of multipolygons) {
    const ringsOf = (isInner: boolean): LonLat[][] =>
      joinIntoRings(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
          .map(({ ref }) => ways.get(ref)?.refs ?? []),
      )
        .map((ring) => ringOf(ring, nodes))
        .filter((ring) => ring !== null);
    const polygons = nestRings(ringsOf(false), ringsOf(true));
    // Ways and relations are numbered apart, so a relation's area takes the negative id.
    if (polygons.length > 0) areas.push({ id: -id, tags, polygons });
  }
  return { lines, areas };
}
