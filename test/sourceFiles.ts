import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { writeArrayBuffer } from 'geotiff';
import { PbfWriter } from 'pbf';

type Tags = Record<string, string>;

interface Extract {
  takenAt?: string;
  nodes: [id: number, lon: number, lat: number, tags?: Tags][];
  ways: [id: number, refs: number[], tags?: Tags][];
  multipolygons?: [id: number, members: Record<number, 'outer' | 'inner'>, tags: Tags][];
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function framed(type: string, block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Uint8Array.of(0, 0, 0, header.length), header, blob]);
}

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

/** Writes a small .osm.pbf, with a block each for nodes, ways and relations. */
export function writeExtract(path: string, { takenAt, nodes, ways, multipolygons = [] }: Extract) {
  const strings = [''];
  const stringNo = (text: string) => strings.push(text) - 1;
  const tagged = (tags: Tags = {}, write: (pbf: PbfWriter) => void) =>
    message((pbf) => {
      pbf.writePackedVarint(2, Object.keys(tags).map(stringNo));
      pbf.writePackedVarint(3, Object.values(tags).map(stringNo));
      write(pbf);
    });
  const block = (field: number, entities: Uint8Array[]) =>
    message((pbf) => {
      pbf.writeBytesField(
        1,
        message((table) => strings.forEach((s) => table.writeStringField(1, s))),
      );
      pbf.writeBytesField(
        2,
        message((group) => entities.forEach((e) => group.writeBytesField(field, e))),
      );
    });
  const blocks = [
    block(
      1,
      nodes.map(([id, lon, lat, tags]) =>
        tagged(tags, (pbf) => {
          pbf.writeSVarintField(1, id);
          pbf.writeSVarintField(8, Math.round(lat * 1e7));
          pbf.writeSVarintField(9, Math.round(lon * 1e7));
        }),
      ),
    ),
    block(
      3,
      ways.map(([id, refs, tags]) =>
        tagged(tags, (pbf) => {
          pbf.writeVarintField(1, id);
          pbf.writePackedSVarint(8, deltas(refs));
        }),
      ),
    ),
    block(
      4,
      multipolygons.map(([id, members, tags]) =>
        tagged({ type: 'multipolygon', ...tags }, (pbf) => {
          pbf.writeVarintField(1, id);
          pbf.writePackedVarint(8, Object.values(members).map(stringNo));
          pbf.writePackedSVarint(9, deltas(Object.keys(members).map(Number)));
          pbf.writePackedVarint(
            10,
            Object.keys(members).map(() => 1),
          );
        }),
      ),
    ),
  ];
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    if (takenAt) pbf.writeVarintField(32, Date.parse(takenAt) / 1000);
  });
  const data = blocks.map((bytes) => framed('OSMData', bytes));
  writeFileSync(path, Buffer.concat([framed('OSMHeader', header), ...data]));
  return path;
}

type Heights = (lon: number, lat: number) => number;

/** Writes a 3 arc-second tile whose south-west corner is at `west`, `south`. */
export function writeHgt(path: string, west: number, south: number, heightAt: Heights) {
  const bytes = Buffer.alloc(2 * 1201 * 1201);
  for (let cell = 0; cell < 1201 * 1201; cell++) {
    const height = heightAt(
      west + (cell % 1201) / 1200,
      south + 1 - Math.floor(cell / 1201) / 1200,
    );
    bytes.writeInt16BE(Math.round(height), 2 * cell);
  }
  writeFileSync(path, bytes);
  return path;
}

/** `fields` adds or replaces TIFF tags and GeoTIFF keys. */
export function writeGeoTiff(
  path: string,
  extent: number[],
  step: number,
  heightAt: Heights,
  fields = {},
) {
  const [west, south, east, north] = extent as [number, number, number, number];
  const width = Math.round((east - west) / step);
  const height = Math.round((north - south) / step);
  const values = Float32Array.from({ length: width * height }, (_, cell) =>
    heightAt(west + ((cell % width) + 0.5) * step, north - (Math.floor(cell / width) + 0.5) * step),
  );
  const tiff = writeArrayBuffer(values, {
    width,
    height,
    ModelPixelScale: [step, step, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ...fields,
  });
  writeFileSync(path, new Uint8Array(tiff));
  return path;
}
