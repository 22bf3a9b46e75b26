import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { fromVectorTileJs, type VectorTileFeatureLike } from '@maplibre/vt-pbf';
import { Compression, TileType } from 'pmtiles';
import type { Extent } from '@core/geo/coordinates';
import { TILE_ZOOMS, type TileLayerName } from '@core/map/tileSchema';
import { writeArchive, type EncodedTile } from './archive';
import { tileCutter } from './cutter';
import type { MapFeature, MapFeatures } from './features';
import { tilesOver, type TileAddress } from './mercator';
import { simplified, type Path } from './shapes';

interface Precision {
  /** Units across a tile. At the deepest zoom, 8192 makes a unit about a metre. */
  extent: number;
  /** How many of those units a simplified line may stray. */
  tolerance: number;
}

const SURVEYED: Precision = { extent: 8192, tolerance: 1.2 };
const SKETCHED: Precision = { extent: 4096, tolerance: 1.5 };
/** Tiles above the deepest are never magnified more than twice. */
const OVERVIEW: Precision = { extent: 2048, tolerance: 1.8 };
const SKETCHED_LAYERS: TileLayerName[] = ['cover', 'contour', 'waterway'];

const GEOMETRY_TYPES = { point: 1, line: 2, area: 3 } as const;
const GZIP_SYSTEM_BYTE = 9;

interface TileFeature {
  source: MapFeature;
  paths: Path[];
}

type Ring = ReturnType<VectorTileFeatureLike['loadGeometry']>[number];

/** vt-pbf asks for its own class of point, and reads only x and y. */
function pointsOf(path: Path): Ring {
  const points: { x: number; y: number }[] = [];
  for (let i = 0; i < path.length; i += 2) points.push({ x: path[i]!, y: path[i + 1]! });
  return points as Ring;
}

function encodeLayer(
  name: string,
  zoom: number,
  extent: number,
  features: TileFeature[],
): Uint8Array {
  const feature = (i: number): VectorTileFeatureLike => {
    const { source, paths } = features[i]!;
    return {
      id: undefined,
      type: GEOMETRY_TYPES[source.shape.kind],
      extent,
      properties: {
        ...source.properties,
        ...source.addedAtZoom?.[zoom],
      } as VectorTileFeatureLike['properties'],
      loadGeometry: () => paths.map(pointsOf),
    };
  };
  return fromVectorTileJs({
    layers: { [name]: { version: 2, name, extent, length: features.length, feature } },
  });
}

/** One layer of each of `tiles`, encoded; undefined where it is empty. */
function cutLayer(
  name: TileLayerName,
  features: MapFeature[],
  tiles: TileAddress[],
): (Uint8Array | undefined)[] {
  const { z, x: left, y: top } = tiles[0]!;
  const { x: right, y: bottom } = tiles.at(-1)!;
  const isDeepest = z === TILE_ZOOMS.max;
  const deepest = SKETCHED_LAYERS.includes(name) ? SKETCHED : SURVEYED;
  const { extent, tolerance } = isDeepest ? deepest : OVERVIEW;
  const stray = tolerance / extent / 2 ** z;
  const cut = tileCutter(z, extent, [left, top, right, bottom]);
  const contents = tiles.map(() => new Map<unknown, TileFeature>());

  for (const source of features) {
    if (z < source.minZoom && !isDeepest) continue;
    const { kind } = source.shape;
    const paths = source.shape.paths.map((path) => simplified(path, stray));
    // Lines and areas with equal properties become one feature, which is smaller and draws faster.
    const key = kind === 'point' ? source : JSON.stringify(source.properties);
    cut({ kind, paths }, (x, y, pieces) => {
      const content = contents[(y - top) * (right - left + 1) + x - left]!;
      const merged = content.get(key);
      if (merged) merged.paths.push(...pieces);
      else content.set(key, { source, paths: pieces });
    });
  }
  return contents.map((content) =>
    content.size > 0 ? encodeLayer(name, z, extent, [...content.values()]) : undefined,
  );
}

async function compress(tile: TileAddress, plain: Uint8Array): Promise<EncodedTile> {
  // In one chunk, the thread pool finishes a tile without waiting for this thread.
  const bytes = await promisify(gzip)(plain, { chunkSize: plain.length + 1024 });
  // Set to "unknown", so that the builder's operating system does not change the pack.
  bytes[GZIP_SYSTEM_BYTE] = 255;
  return { ...tile, bytes };
}

export async function vectorArchive(features: MapFeatures, bounds: Extent): Promise<Uint8Array> {
  const names = Object.keys(features) as TileLayerName[];
  const encoded: Promise<EncodedTile>[] = [];
  for (let z: number = TILE_ZOOMS.max; z >= TILE_ZOOMS.min; z--) {
    const tiles = tilesOver(bounds, z);
    const layers = names.map((name) => cutLayer(name, features[name]!, tiles));
    tiles.forEach((tile, i) => {
      // Protocol buffers laid end to end are one message.
      encoded.push(compress(tile, Buffer.concat(layers.flatMap((layer) => layer[i] ?? []))));
    });
  }
  return writeArchive(await Promise.all(encoded), {
    tileType: TileType.Mvt,
    tileCompression: Compression.Gzip,
    bounds,
    metadata: { vector_layers: names.map((id) => ({ id, fields: {} })) },
  });
}
