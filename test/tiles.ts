import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { tilesOver } from '../backend/builder/tiles/mercator';

export function openTiles(bytes: Uint8Array) {
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

/** One zoom's features of a tile layer, as GeoJSON; `extent` narrows the tiles that are read. */
export async function tileFeatures(bytes: Uint8Array, layerName: string, zoom: number, extent?) {
  const archive = openTiles(bytes);
  const { minLon, minLat, maxLon, maxLat } = await archive.getHeader();
  const features: any[] = [];
  for (const { z, x, y } of tilesOver(extent ?? [minLon, minLat, maxLon, maxLat], zoom)) {
    const { data } = (await archive.getZxy(z, x, y))!;
    const layer = new VectorTile(new PbfReader(new Uint8Array(data))).layers[layerName];
    for (let i = 0; layer && i < layer.length; i++) {
      features.push(layer.feature(i).toGeoJSON(x, y, z));
    }
  }
  return features;
}
