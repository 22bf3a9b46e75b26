// Writes PMTiles version 3; the pmtiles library only reads it.
import { Compression, zxyToTileId, type Entry, type TileType } from 'pmtiles';
import type { Extent } from '@core/geo/coordinates';
import type { TileAddress } from './mercator';

const HEADER_BYTES = 127;
/** Readers fetch this much first, and expect the header and the root directory in it. */
const FIRST_READ_BYTES = 16_384;
const LEAF_ENTRIES = 2048;

export interface EncodedTile extends TileAddress {
  bytes: Uint8Array;
}

interface ArchiveFacts {
  tileType: TileType;
  tileCompression: Compression;
  bounds: Extent;
  metadata: object;
}

function encodeDirectory(entries: Entry[]): Uint8Array {
  const bytes: number[] = [];
  const varint = (value: number): void => {
    for (; value >= 128; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
    bytes.push(value);
  };
  varint(entries.length);
  entries.forEach((entry, i) => varint(entry.tileId - (entries[i - 1]?.tileId ?? 0)));
  entries.forEach((entry) => varint(entry.runLength));
  entries.forEach((entry) => varint(entry.length));
  // Zero says that an entry follows the one before it, and here all do.
  entries.forEach((entry, i) => varint(i === 0 ? entry.offset + 1 : 0));
  return Uint8Array.from(bytes);
}

/** Entries for parts laid end to end. A run length of 0 marks a leaf directory. */
function entriesOf(parts: { tileId: number; bytes: Uint8Array }[], runLength: 0 | 1): Entry[] {
  let end = 0;
  return parts.map(({ tileId, bytes: { length } }) => {
    end += length;
    return { tileId, offset: end - length, length, runLength };
  });
}

function directoriesOf(entries: Entry[]): { root: Uint8Array; leaves: Uint8Array } {
  const whole = encodeDirectory(entries);
  if (HEADER_BYTES + whole.length <= FIRST_READ_BYTES) {
    return { root: whole, leaves: new Uint8Array() };
  }
  const leaves = entries.flatMap(({ tileId }, i) =>
    i % LEAF_ENTRIES ? [] : { tileId, bytes: encodeDirectory(entries.slice(i, i + LEAF_ENTRIES)) },
  );
  return {
    root: encodeDirectory(entriesOf(leaves, 0)),
    leaves: Buffer.concat(leaves.map((leaf) => leaf.bytes)),
  };
}

function headerOf(sections: Uint8Array[], tiles: EncodedTile[], facts: ArchiveFacts): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03');
  const count = (value: number): number => (at = header.writeBigUInt64LE(BigInt(value), at));
  const byte = (value: number): number => (at = header.writeUInt8(value, at));
  const degrees = (value: number): number =>
    (at = header.writeInt32LE(Math.round(value * 1e7), at));

  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    [offset, length].forEach(count);
    offset += length;
  }
  // Tiles addressed, entries and distinct contents: the same, since nothing is shared.
  [tiles.length, tiles.length, tiles.length].forEach(count);
  const isClustered = 1;
  // Compressed directories have been reported to give an empty map on iOS.
  [isClustered, Compression.None, facts.tileCompression, facts.tileType].forEach(byte);
  const minZoom = tiles[0]!.z;
  [minZoom, tiles.at(-1)!.z].forEach(byte);
  facts.bounds.forEach(degrees);
  byte(minZoom);
  const [west, south, east, north] = facts.bounds;
  [(west + east) / 2, (south + north) / 2].forEach(degrees);
  return header;
}

/** `tiles` holds at least one tile, in any order. */
export function writeArchive(tiles: EncodedTile[], facts: ArchiveFacts): Uint8Array {
  const sorted = tiles
    .map((tile) => ({ ...tile, tileId: zxyToTileId(tile.z, tile.x, tile.y) }))
    .sort((a, b) => a.tileId - b.tileId);
  const { root, leaves } = directoriesOf(entriesOf(sorted, 1));
  const sections = [
    root,
    Buffer.from(JSON.stringify(facts.metadata)),
    leaves,
    Buffer.concat(sorted.map((tile) => tile.bytes)),
  ];
  return Buffer.concat([headerOf(sections, sorted, facts), ...sections]);
}
