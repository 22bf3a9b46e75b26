import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import type { PackContent } from '@core/pack/content';
import { manifestSchema, PACK_FORMAT, type PackManifest } from '@core/pack/manifest';

const BLOCK_BYTES = 32 * 1024;
// Zip stores local time, so a local date gives the same bytes in every time zone.
const FIXED_MTIME = new Date(2000, 0, 1);

export interface PackTiles {
  map: Uint8Array;
  terrain: Uint8Array;
}

const sha256 = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

/** A JSON array with one record a line, so that a phone can parse it a little at a time. */
function jsonLines(records: readonly unknown[]): Uint8Array {
  return strToU8(`[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
}

export function zipPack(content: PackContent, tiles: PackTiles): Uint8Array {
  return zipSync(
    {
      'region.json': strToU8(JSON.stringify(content.region)),
      'pois.json': jsonLines(content.pois),
      'routes.json': jsonLines(content.routes),
      'route-days.json': jsonLines(content.days),
      // Tiles are compressed already.
      'map.pmtiles': [tiles.map, { level: 0 }],
      'terrain.pmtiles': [tiles.terrain, { level: 0 }],
    },
    { level: 9, mtime: FIXED_MTIME },
  );
}

function writeWhole(path: string, data: Uint8Array | string): void {
  writeFileSync(`${path}.part`, data);
  renameSync(`${path}.part`, path);
}

/** Publishes a pack. The manifest goes last, so a reader never meets one without its pack. */
export function publishPack(outDir: string, zip: Uint8Array): PackManifest {
  const manifestPath = join(outDir, 'manifest.json');
  const last = existsSync(manifestPath)
    ? manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')))
    : null;
  const checksum = sha256(zip);
  const version = last?.checksum === checksum ? last.version : (last?.version ?? 0) + 1;
  const manifest: PackManifest = {
    format: PACK_FORMAT,
    version,
    sizeBytes: zip.length,
    checksum,
    url: `pack-${version}-${checksum.slice(0, 12)}.zip`,
    blockBytes: BLOCK_BYTES,
    blocks: Array.from({ length: Math.ceil(zip.length / BLOCK_BYTES) }, (_, block) =>
      sha256(zip.subarray(block * BLOCK_BYTES, (block + 1) * BLOCK_BYTES)),
    ),
  };
  mkdirSync(outDir, { recursive: true });
  writeWhole(join(outDir, manifest.url), zip);
  writeWhole(manifestPath, JSON.stringify(manifest));
  return manifest;
}
