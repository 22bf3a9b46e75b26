import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  fromVectorTileJs,
  type VectorTileFeatureLike,
  type VectorTileLayerLike,
} from '@maplibre/vt-pbf';
import GeoJSONVT, { type RawFeature } from 'geojson-vt';
import { Compression, TileType } from 'pmtiles';
import type { Extent } from '@core/geo/coordinates';
import { TILE_ZOOMS, type TileLayerName } from '@core/map/tileSchema';
import { writeArchive, type EncodedTile } from './archive';
import type { MapFeature, MapFeatures } from './features';
import { tilesOver, type TileAddress } from './mercator';

interface Precision {
  /** Units across a deepest tile; at 8192 a unit is about a metre. */
  extent: number;
  /** How many of those units a simplified line may stray. */
  tolerance: number;
}

const EXACT: Precision = { extent: 8192, tolerance: 0 };
const SURVEYED: Precision = { extent: 8192, tolerance: 1.2 };
const SKETCHED: Precision = { extent: 4096, tolerance: 1.5 };

const PRECISION: Record<TileLayerName, Precision> = {
  cover: SKETCHED,
  contour: SKETCHED,
  waterway: SKETCHED,
  way: SURVEYED,
  building: { extent: 8192, tolerance: 0.7 },
  route: SURVEYED,
  poi: EXACT,
  peak: EXACT,
  place: EXACT,
  landmark: EXACT,
};

/** Tiles above the deepest are never magnified more than twice. */
const OVERVIEW: Precision = { extent: 2048, tolerance: 1.6 };

type Ring = { x: number; y: number }[];
type Tiler = (tile: TileAddress) => VectorTileLayerLike;

function ringOf(flat: ArrayLike<number>): Ring {
  const ring: Ring = [];
  for (let i = 0; i < flat.length; i += 2) {
    const x = flat[i]!;
    const y = flat[i + 1]!;
    if (i === 0 || x !== flat[i - 2] || y !== flat[i - 1]) ring.push({ x, y });
  }
  return ring;
}

function areaOf(ring: Ring): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    twice += ring[i - 1]!.x * ring[i]!.y - ring[i]!.x * ring[i - 1]!.y;
  }
  return twice / 2;
}

function ringsOf(raw: RawFeature, extent: number): Ring[] {
  if (raw.type === 4) {
    const { x, y } = raw;
    return x >= 0 && y >= 0 && x < extent && y < extent ? [[{ x, y }]] : [];
  }
  const rings = (raw.type === 1 ? [raw.geometry] : raw.geometry).map(ringOf);
  if (raw.type !== 3) return rings.filter((ring) => ring.length > 1);
  // Rounding can flatten a ring or turn it inside out, and a renderer would take that for a hole.
  const kept = rings.filter((ring) => Math.abs(areaOf(ring)) > 2);
  const outer = kept.findIndex((ring) => areaOf(ring) > 0);
  return outer < 0 ? [] : kept.slice(outer);
}

/** Cuts features into tiles. Lines and areas with equal properties become one feature of a tile. */
function tilerOf(name: string, features: MapFeature[], zoom: number, precision: Precision): Tiler {
  const { extent, tolerance } = precision;
  const keys = features.map((feature, id) =>
    feature.geometry.type === 'Point' ? id : JSON.stringify(feature.properties),
  );
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry }, id) => ({
        type: 'Feature',
        id,
        geometry,
        properties: null,
      })),
    },
    // geojson-vt leaves its own last zoom unsimplified.
    { maxZoom: zoom + 1, indexMaxZoom: 0, extent, tolerance, buffer: extent / 128 },
  );
  return ({ z, x, y }) => {
    const merged = new Map<string | number, VectorTileFeatureLike>();
    for (const raw of index.getTileRaw(z, x, y)?.features ?? []) {
      const { minZoom, properties } = features[raw.id as number]!;
      if (z < minZoom && z < TILE_ZOOMS.max) continue;
      const rings = ringsOf(raw, extent) as ReturnType<VectorTileFeatureLike['loadGeometry']>;
      if (rings.length === 0) continue;
      const key = keys[raw.id as number]!;
      if (
        merged
          .get(key)
          ?.loadGeometry()
          .push(...rings)
      )
        continue;
      merged.set(key, {
        type: raw.type === 4 ? 1 : raw.type,
        id: undefined,
        extent,
        properties: properties as VectorTileFeatureLike['properties'],
        loadGeometry: () => rings,
      });
    }
    const list = [...merged.values()];
    return { version: 2, name, extent, length: list.length, feature: (i) => list[i]! };
  };
}

async function encodeTile(tile: TileAddress, tilers: Tiler[]): Promise<EncodedTile> {
  const layers = tilers.map((tiler) => tiler(tile)).filter((layer) => layer.length > 0);
  const plain = fromVectorTileJs({
    layers: Object.fromEntries(layers.map((layer) => [layer.name, layer])),
  });
  // One chunk, so that the thread pool finishes a tile while this thread cuts the next.
  const bytes = await promisify(gzip)(plain, { chunkSize: plain.length + 1024 });
  // The header names the builder's operating system, which must not change the pack.
  bytes[9] = 255;
  return { ...tile, bytes };
}

export async function vectorArchive(features: MapFeatures, bounds: Extent): Promise<Uint8Array> {
  const layers = Object.entries(features) as [TileLayerName, MapFeature[]][];
  const deepest = layers.map(([name, all]) => tilerOf(name, all, TILE_ZOOMS.max, PRECISION[name]));
  const overview = layers.map(([name, all]) => {
    const early = all.filter(({ minZoom }) => minZoom < TILE_ZOOMS.max);
    return tilerOf(name, early, TILE_ZOOMS.max - 1, OVERVIEW);
  });
  const tiles: Promise<EncodedTile>[] = [];
  for (let z: number = TILE_ZOOMS.min; z <= TILE_ZOOMS.max; z++) {
    const tilers = z === TILE_ZOOMS.max ? deepest : overview;
    tiles.push(...tilesOver(bounds, z).map((tile) => encodeTile(tile, tilers)));
  }
  return writeArchive(await Promise.all(tiles), {
    tileType: TileType.Mvt,
    tileCompression: Compression.Gzip,
    bounds,
    metadata: { vector_layers: Object.keys(PRECISION).map((id) => ({ id, fields: {} })) },
  });
}
