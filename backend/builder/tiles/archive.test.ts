import { Compression, TileType } from 'pmtiles';
import { openTiles } from '@test/tiles';
import { writeArchive } from './archive';
import { tilesOver } from './mercator';

const bounds = [83.3, 28.1, 84.7, 29];
const metadata = { name: 'अन्नपूर्ण' };
const facts = { tileType: TileType.Mvt, tileCompression: Compression.None, bounds, metadata };

const tilesAt = (...zooms) =>
  zooms
    .flatMap((z) => tilesOver(bounds, z))
    .map(({ z, x, y }) => ({
      z,
      x,
      y,
      bytes: Buffer.from(`${z}/${x}/${y};`.repeat(1 + (x % 20))),
    }));

async function expectReadable(archive, tiles) {
  for (const { z, x, y, bytes } of tiles) {
    expect(Buffer.from((await archive.getZxy(z, x, y)).data).toString()).toBe(bytes.toString());
  }
}

test('the pmtiles library reads back the header, the metadata and every tile', async () => {
  const tiles = tilesAt(10, 6, 8);
  const archive = openTiles(writeArchive(tiles, facts));
  expect(await archive.getHeader()).toMatchObject({
    specVersion: 3,
    internalCompression: Compression.None,
    tileType: TileType.Mvt,
    numAddressedTiles: tiles.length,
    leafDirectoryLength: 0,
    minZoom: 6,
    maxZoom: 10,
    minLon: 83.3,
    minLat: 28.1,
    maxLon: 84.7,
    maxLat: 29,
    centerLon: 84,
  });
  expect(await archive.getMetadata()).toEqual(metadata);
  await expectReadable(archive, tiles);
  expect(await archive.getZxy(10, 0, 0)).toBeUndefined();
});

test('a directory too large for the first 16 KB goes into leaves', async () => {
  const tiles = tilesAt(14, 15);
  const archive = openTiles(writeArchive(tiles, facts));
  const header = await archive.getHeader();
  expect(header.leafDirectoryLength).toBeGreaterThan(16_384);
  expect(header.rootDirectoryOffset + header.rootDirectoryLength).toBeLessThanOrEqual(16_384);
  await expectReadable(archive, tiles);
});
