import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import { Compression, TileType } from 'pmtiles';
import type { Extent } from '@core/geo/coordinates';
import { TERRAIN_ENCODING, TERRAIN_TILE_PIXELS as SIZE, TILE_ZOOMS } from '@core/map/tileSchema';
import { writeArchive, type EncodedTile } from './archive';
import { halved, type HeightGrid } from './heightGrid';
import { tilesOver, type TileAddress } from './mercator';

const TERRARIUM_ZERO = 32_768;
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const PAETH_FILTER = 4;

/** One pixel at sea level, which the style leaves blank. */
const NO_TERRAIN: HeightGrid = {
  zoom: TILE_ZOOMS.min,
  left: 0,
  top: 0,
  width: 1,
  height: 1,
  metres: new Float32Array(1),
};

/**
 * Metres to which heights are rounded. These tiles only shade and tint the map, and a step of a
 * sixteenth of a pixel's width does not show there, while it saves a third of their size.
 */
const heightStepAt = (zoom: number): number => Math.min(16, 2 ** (12 - zoom));

function paeth(left: number, above: number, corner: number): number {
  const toLeft = Math.abs(above - corner);
  const toAbove = Math.abs(left - corner);
  const toCorner = Math.abs(left + above - 2 * corner);
  if (toLeft <= toAbove && toLeft <= toCorner) return left;
  return toAbove <= toCorner ? above : corner;
}

/** Red is 256 m, green is 1 m and blue stays 0. Past the grid's edge its last height carries on. */
function filteredRows(grid: HeightGrid, tile: TileAddress): Uint8Array {
  const { width, height, metres } = grid;
  const rows = new Uint8Array(SIZE * (1 + 3 * SIZE));
  const columns = Int32Array.from({ length: SIZE }, (_, x) =>
    Math.max(0, Math.min(width - 1, tile.x * SIZE + x - grid.left)),
  );
  const step = heightStepAt(grid.zoom);
  const previousRow = new Uint16Array(SIZE);
  for (let y = 0, at = 0, previousStart = -1; y < SIZE; y++) {
    const rowStart = width * Math.max(0, Math.min(height - 1, tile.y * SIZE + y - grid.top));
    rows[at++] = PAETH_FILTER;
    // A row that repeats the one above filters to zeros.
    if (rowStart === previousStart) {
      at += 3 * SIZE;
      continue;
    }
    previousStart = rowStart;
    for (let x = 0, left = 0, corner = 0; x < SIZE; x++, at += 3) {
      const value = TERRARIUM_ZERO + Math.round(metres[rowStart + columns[x]!]! / step) * step;
      const above = previousRow[x]!;
      rows[at] = (value >> 8) - paeth(left >> 8, above >> 8, corner >> 8);
      rows[at + 1] = value - paeth(left & 255, above & 255, corner & 255);
      previousRow[x] = left = value;
      corner = above;
    }
  }
  return rows;
}

function pngChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

// fast-png writes no row filter, which makes these tiles far larger.
async function encodePng(rows: Uint8Array): Promise<Uint8Array> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]); // 8-bit RGB
  header.writeUInt32BE(SIZE, 0);
  header.writeUInt32BE(SIZE, 4);
  const pixels = await promisify(deflate)(rows, {
    chunkSize: rows.length,
  });
  return Buffer.concat([
    PNG_SIGNATURE,
    pngChunk('IHDR', header),
    pngChunk('IDAT', pixels),
    pngChunk('IEND', new Uint8Array()),
  ]);
}

export async function terrainArchive(
  deepest: HeightGrid | null,
  bounds: Extent,
): Promise<Uint8Array> {
  const grids = [deepest ?? NO_TERRAIN];
  while (grids[0]!.zoom > TILE_ZOOMS.min) grids.unshift(halved(grids[0]!));
  const tiles = grids.flatMap((grid) =>
    tilesOver(bounds, grid.zoom).map(async (tile): Promise<EncodedTile> => {
      return { ...tile, bytes: await encodePng(filteredRows(grid, tile)) };
    }),
  );
  return writeArchive(await Promise.all(tiles), {
    tileType: TileType.Png,
    tileCompression: Compression.None,
    bounds,
    metadata: { encoding: TERRAIN_ENCODING },
  });
}
