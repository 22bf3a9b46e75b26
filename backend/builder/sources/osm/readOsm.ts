import { utcDay } from '@core/format/calendar';
import { type Extent, liesWithin } from '@core/geo/coordinates';
import { metresBetween } from '@core/geo/distance';
import { Refusal } from '../../../refusal';
import type { OsmData, OsmPoint } from '../model';
import { assembleFeatures } from './features';
import { NodeTable } from './nodeTable';
import { PbfFile, type RawNode, type RawRelation, type RawWay } from './pbfFile';

/** No edit moves most of a map this far. */
const OTHER_PLACE_M = 1000;

/** What the extracts hold of the region. Of two copies of an object, the first is kept. */
class RegionCollector {
  readonly nodes = new NodeTable();
  readonly points: OsmPoint[] = [];
  readonly ways = new Map<number, RawWay>();
  readonly multipolygons = new Map<number, RawRelation>();

  constructor(private readonly bounds: Extent) {}

  async collect(file: PbfFile): Promise<void> {
    const tally = { inside: 0, repeated: 0, elsewhere: 0, ways: 0 };
    for await (const block of file.blocks()) {
      for (const entity of block) {
        if (entity.type === 'way') {
          tally.ways++;
          this.addWay(entity);
        } else if (entity.type === 'relation') {
          this.addRelation(entity);
        } else if (tally.ways > 0) {
          throw new Refusal(`${file.path}: nodes come after ways. Sort it with osmium sort.`);
        } else if (liesWithin(this.bounds, entity.lon, entity.lat)) {
          tally.inside++;
          if (this.addNode(entity)) continue;
          tally.repeated++;
          const movedM = metresBetween(...this.nodes.get(entity.id)!, entity.lon, entity.lat);
          if (movedM > OTHER_PLACE_M) tally.elsewhere++;
        }
      }
    }
    if (tally.ways === 0) {
      throw new Refusal(`${file.path}: the file is cut off: it ends before its paths and roads.`);
    }
    if (tally.inside === 0) {
      throw new Refusal(`${file.path}: it lies outside the region (${this.bounds.join(', ')}).`);
    }
    if (tally.elsewhere > tally.repeated / 2) {
      throw new Refusal(
        `${file.path}: it uses another extract's ids for other places, so the two cannot be merged.`,
      );
    }
  }

  /** Goes back for the parts of the region's ways and multipolygons that lie beyond its edge. */
  async complete(files: PbfFile[]): Promise<void> {
    const lackedWays = new Set<number>();
    for (const { members } of this.multipolygons.values()) {
      for (const { type, ref } of members) {
        if (type === 'way' && !this.ways.has(ref)) lackedWays.add(ref);
      }
    }
    await seek(files, 'way', lackedWays, ({ id, refs }: RawWay) =>
      this.ways.set(id, { type: 'way', id, refs }),
    );
    const lackedNodes = new Set<number>();
    for (const { refs } of this.ways.values()) {
      for (const ref of refs) if (!this.nodes.has(ref)) lackedNodes.add(ref);
    }
    await seek(files, 'node', lackedNodes, ({ id, lon, lat }: RawNode) =>
      this.nodes.add(id, lon, lat),
    );
  }

  private addNode({ id, lon, lat, tags }: RawNode): boolean {
    const isNew = this.nodes.add(id, lon, lat);
    if (isNew && tags) this.points.push({ id, tags, at: [lon, lat] });
    return isNew;
  }

  private addWay(way: RawWay): void {
    if (this.ways.has(way.id)) return;
    if (way.refs.some((ref) => this.nodes.has(ref))) this.ways.set(way.id, way);
  }

  private addRelation(relation: RawRelation): void {
    if (relation.tags?.type !== 'multipolygon' || this.multipolygons.has(relation.id)) return;
    if (relation.members.some(({ type, ref }) => type === 'way' && this.ways.has(ref))) {
      this.multipolygons.set(relation.id, relation);
    }
  }
}

async function seek<Entity extends RawNode | RawWay>(
  files: PbfFile[],
  type: Entity['type'],
  lacked: Set<number>,
  keep: (entity: Entity) => unknown,
): Promise<void> {
  for (const file of files) {
    if (lacked.size === 0) return;
    for await (const block of file.blocks(type)) {
      for (const entity of block) {
        if (entity.type === type && lacked.delete(entity.id)) keep(entity as Entity);
      }
      if (lacked.size === 0) return;
    }
  }
}

/** Merges the extracts. Where they overlap, the newest wins. */
export async function readOsm(
  paths: string[],
  bounds: Extent,
): Promise<{ osm: OsmData; dataDate: string | null }> {
  const files: PbfFile[] = [];
  for (const path of paths) files.push(await PbfFile.open(path));
  files.sort((a, b) => b.takenAtMs - a.takenAtMs);

  const region = new RegionCollector(bounds);
  for (const file of files) await region.collect(file);
  await region.complete(files);

  const { nodes, points, ways, multipolygons } = region;
  const oldestMs = files.at(-1)?.takenAtMs;
  return {
    osm: { points, ...assembleFeatures(nodes, ways, multipolygons.values()) },
    dataDate: oldestMs ? utcDay(oldestMs).slice(0, 7) : null,
  };
}
