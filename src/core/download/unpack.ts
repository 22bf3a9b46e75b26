import { Inflate, strFromU8 } from 'fflate';
import { bytesToHeader } from 'pmtiles';
import type { ZodType } from 'zod';
import { createPacer, type Pacer } from '../async/pacer';
import { daysFitRoutes, RECORD_LISTS, REGION_ENTRY, type PackContent } from '../pack/content';
import { ARCHIVES, PACK_LIMITS, type PackManifest } from '../pack/manifest';
import { regionSchema } from '../pack/region';
import { PackError } from './problem';
import { indexZip, JSON_ENTRIES, layoutOf, type ZipEntry } from './zipEntries';

/** Small, since a slice can inflate to a thousand times its size. */
const SLICE_BYTES = 2048;
const PMTILES_MAGIC = 'PMTiles\x03';
const PMTILES_HEADER_BYTES = 127;

function demand(isMet: boolean): void {
  if (!isMet) throw new PackError({ kind: 'invalid' });
}

/** Unpacks an entry a slice at a time, so that it is never whole in memory or long in one go. */
async function eachLine(entry: ZipEntry, pace: Pacer, take: (line: string) => void): Promise<void> {
  const { packed, isDeflated, unpackedBytes } = entry;
  const decoder = new TextDecoder();
  let unfinished = '';
  let seenBytes = 0;
  const onBytes = (bytes: Uint8Array): void => {
    demand((seenBytes += bytes.length) <= unpackedBytes);
    const [first, ...others] = decoder.decode(bytes, { stream: true }).split('\n');
    const lines = [unfinished + first, ...others];
    if (lines[0]!.length > PACK_LIMITS.recordBytes) throw new PackError({ kind: 'tooLarge' });
    unfinished = lines.pop()!;
    lines.forEach((line) => take(line));
  };
  const unpacker = isDeflated ? new Inflate(onBytes) : { push: onBytes };
  for (let offset = 0; offset < packed.length; offset += SLICE_BYTES) {
    const end = offset + SLICE_BYTES;
    unpacker.push(packed.subarray(offset, end), end >= packed.length);
    await pace();
  }
  demand(seenBytes === unpackedBytes);
  take(unfinished);
}

/** A JSON array of objects whose lines break only between them, or one object alone. */
async function recordsIn<Item>(
  entry: ZipEntry,
  schema: ZodType<Item>,
  pace: Pacer,
): Promise<Item[]> {
  const records: Item[] = [];
  await eachLine(entry, pace, (line) => {
    const objects = line.slice(line.indexOf('{'), line.lastIndexOf('}') + 1);
    demand(objects !== '' || /^[\s[\]]*$/.test(line));
    for (const record of JSON.parse(`[${objects}]`)) records.push(schema.parse(record));
  });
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

function asInvalid(error: unknown): never {
  throw error instanceof PackError ? error : new PackError({ kind: 'invalid' });
}

/** Checks a zip against its manifest, and copies the JSON entries out so that the zip can be freed. */
export function takeJsonEntries(zip: Uint8Array, manifest: PackManifest): Map<string, ZipEntry> {
  try {
    const { archives, contentBytes } = layoutOf(zip);
    demand(contentBytes === manifest.contentBytes);
    for (const archive of ARCHIVES) {
      const { offset, length } = manifest.archives[archive];
      demand(offset === archives[archive].offset && length === archives[archive].length);
      demand(isWholeArchive(zip.subarray(offset, offset + length)));
    }
    const entryNamed = indexZip(zip);
    const copyOf = (entry: ZipEntry): ZipEntry => ({
      ...entry,
      packed: new Uint8Array(entry.packed),
    });
    return new Map(JSON_ENTRIES.map((name) => [name, copyOf(entryNamed(name))]));
  } catch (error) {
    return asInvalid(error);
  }
}

async function readContent(entries: Map<string, ZipEntry>): Promise<PackContent> {
  const pace = createPacer();
  const [region] = await recordsIn(entries.get(REGION_ENTRY)!, regionSchema, pace);
  demand(region !== undefined);
  const lists: Record<string, unknown[]> = {};
  for (const { key, entry, schema } of RECORD_LISTS) {
    lists[key] = await recordsIn<unknown>(entries.get(entry)!, schema, pace);
  }
  const content = { region, ...lists } as PackContent;
  demand(daysFitRoutes(content));
  return content;
}

/** Unpacks the JSON entries and checks them against the shared schemas. */
export function unpackContent(entries: Map<string, ZipEntry>): Promise<PackContent> {
  return readContent(entries).catch(asInvalid);
}
