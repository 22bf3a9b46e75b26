import { Inflate, strFromU8 } from 'fflate';
import { bytesToHeader } from 'pmtiles';
import type { ZodType } from 'zod';
import { createPacer, type Pacer } from '../async/pacer';
import { daysFitRoutes, RECORD_LISTS, REGION_ENTRY, type PackContent } from '../pack/content';
import { ARCHIVES, PACK_LIMITS, type PackManifest } from '../pack/manifest';
import { regionSchema } from '../pack/region';
import { PackError } from './problem';
import { indexZip, layoutOf, type ZipEntry } from './zipEntries';

/** Small, since a slice can inflate to a thousand times its size. */
const SLICE_BYTES = 2048;
const NEWLINE = 10;
const PMTILES_MAGIC = 'PMTiles\x03';
const PMTILES_HEADER_BYTES = 127;

function demand(isMet: boolean): void {
  if (!isMet) throw new PackError({ kind: 'invalid' });
}

async function inflated(entry: ZipEntry, pace: Pacer): Promise<Uint8Array> {
  const { packed, isDeflated, unpackedBytes } = entry;
  if (!isDeflated) return packed;
  const bytes = new Uint8Array(unpackedBytes);
  let length = 0;
  const inflate = new Inflate((chunk) => {
    // Throws at the first byte past the stated size, which stops a zip bomb.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  for (let offset = 0; offset < packed.length; offset += SLICE_BYTES) {
    const end = offset + SLICE_BYTES;
    inflate.push(packed.subarray(offset, end), end >= packed.length);
    await pace();
  }
  demand(length === unpackedBytes);
  return bytes;
}

function textOf(record: Uint8Array): string {
  if (record.length > PACK_LIMITS.recordBytes) throw new PackError({ kind: 'tooLarge' });
  return strFromU8(record);
}

async function recordsIn(bytes: Uint8Array, schema: ZodType, pace: Pacer): Promise<unknown[]> {
  const records: unknown[] = [];
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
    const line = textOf(bytes.subarray(start, end)).trim();
    if (line.length > 1) records.push(schema.parse(JSON.parse(line.replace(/,$/, ''))));
    start = end;
    await pace();
  }
  return records;
}

/** The phone's map library aborts the app on an archive that is cut short or is none. */
function isWholeArchive(archive: Uint8Array): boolean {
  if (strFromU8(archive.subarray(0, PMTILES_MAGIC.length)) !== PMTILES_MAGIC) return false;
  const header = bytesToHeader(Uint8Array.from(archive.subarray(0, PMTILES_HEADER_BYTES)).buffer);
  return [
    header.rootDirectoryOffset + header.rootDirectoryLength,
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  ].every((end) => end <= archive.length);
}

async function readContent(zip: Uint8Array, manifest: PackManifest): Promise<PackContent> {
  const { archives, contentBytes } = layoutOf(zip);
  demand(contentBytes === manifest.contentBytes);
  for (const archive of ARCHIVES) {
    const { offset, length } = manifest.archives[archive];
    demand(offset === archives[archive].offset && length === archives[archive].length);
    demand(isWholeArchive(zip.subarray(offset, offset + length)));
  }
  const entryNamed = indexZip(zip);
  const pace = createPacer();
  const regionText = textOf(await inflated(entryNamed(REGION_ENTRY), pace));
  const lists: Record<string, unknown[]> = {};
  for (const { key, entry, schema } of RECORD_LISTS) {
    lists[key] = await recordsIn(await inflated(entryNamed(entry), pace), schema, pace);
  }
  const content = { region: regionSchema.parse(JSON.parse(regionText)), ...lists } as PackContent;
  demand(daysFitRoutes(content));
  return content;
}

/** Checks a zip against its manifest and the shared schemas, and returns what is not tiles. */
export async function unpackContent(zip: Uint8Array, manifest: PackManifest): Promise<PackContent> {
  try {
    return await readContent(zip, manifest);
  } catch (error) {
    throw error instanceof PackError ? error : new PackError({ kind: 'invalid' });
  }
}
