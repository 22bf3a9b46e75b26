import { archiveEntry, type ByteSpan, type PackManifest } from '../pack/manifest';
import type { Bytes, PackFiles, StoredPack } from './ports';

const REMAINDER = 'remainder.bin';

interface Piece {
  name: string;
  fileOffset: number;
  zipOffset: number;
  length: number;
}

function piecesOf({ archives: { map, terrain }, sizeBytes }: PackManifest): Piece[] {
  const mapEnd = map.offset + map.length;
  const terrainEnd = terrain.offset + terrain.length;
  const piece = (name: string, fileOffset: number, zipOffset: number, end: number): Piece => ({
    name,
    fileOffset,
    zipOffset,
    length: end - zipOffset,
  });
  return [
    piece(REMAINDER, 0, 0, map.offset),
    piece(archiveEntry('map'), 0, map.offset, mapEnd),
    piece(REMAINDER, map.offset, mapEnd, terrain.offset),
    piece(archiveEntry('terrain'), 0, terrain.offset, terrainEnd),
    piece(REMAINDER, terrain.offset - map.length, terrainEnd, sizeBytes),
  ];
}

/**
 * A pack's zip, kept as three files: each tile archive, and the remainder. The tiles land where
 * the map will read them, so installing copies nothing and needs no second pack's worth of space.
 */
export class SplitZip {
  private readonly pieces: Piece[];

  constructor(
    private readonly files: PackFiles,
    private readonly pack: StoredPack,
  ) {
    this.pieces = piecesOf(pack.manifest);
  }

  /** Fills `target` from `offset` on, and resolves to the spans that are not on disk. */
  async readInto(target: Bytes, offset: number): Promise<ByteSpan[]> {
    const absent: ByteSpan[] = [];
    for (const { name, fileOffset, zipOffset, length } of this.within(offset, target.length)) {
      const bytes = await this.files.read(this.pack.folder, name, fileOffset, length);
      target.set(bytes, zipOffset - offset);
      if (bytes.length < length) {
        absent.push({ offset: zipOffset + bytes.length, length: length - bytes.length });
      }
    }
    return absent;
  }

  async write(offset: number, bytes: Bytes): Promise<void> {
    for (const { name, fileOffset, zipOffset, length } of this.within(offset, bytes.length)) {
      const from = zipOffset - offset;
      await this.files.write(this.pack.folder, name, fileOffset, bytes.slice(from, from + length));
    }
  }

  private within(offset: number, length: number): Piece[] {
    return this.pieces.flatMap((piece) => {
      const start = Math.max(offset, piece.zipOffset);
      const end = Math.min(offset + length, piece.zipOffset + piece.length);
      const fileOffset = piece.fileOffset + start - piece.zipOffset;
      return start < end ? [{ ...piece, fileOffset, zipOffset: start, length: end - start }] : [];
    });
  }
}
