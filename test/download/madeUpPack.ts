import { createCipheriv } from 'node:crypto';
import type { PackContent } from '@core/pack/content';
import { describePack, zipPack, type PackTiles } from '../../backend/builder/packFile';

/** Repeatable bytes that do not compress, as tiles do not. */
function noise(length: number, seed: number) {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  return new Uint8Array(cipher.update(Buffer.alloc(length)));
}

/** A PMTiles header over noise: enough for the installer, though not for a map. */
export function madeUpArchive(length: number, seed: number) {
  const archive = noise(length, seed).fill(0, 0, 127);
  archive.set(Buffer.from('PMTiles\x03'));
  const header = new DataView(archive.buffer);
  header.setUint32(56, 127, true);
  header.setUint32(64, length - 127, true);
  return archive;
}

function madeUpContent(version: number): PackContent {
  const climb = { distanceKm: 1, ascentM: 100, descentM: 0 };
  return {
    region: {
      id: 'test',
      name: `Test region ${version}`,
      bounds: [83, 28, 85, 29],
      credits: [],
      dataDate: '2024-10',
      isSample: true,
    },
    pois: Array.from({ length: 3 + version }, (_, index) => ({
      id: `lodge-${index}`,
      type: 'teahouse',
      name: `O'Lodge "{${index}}",\n];--`,
      nameDevanagari: 'होटल',
      lat: 28.5,
      lon: 84 + index / 1000,
      elevationM: 3000 + version,
      isElevationEstimated: true,
    })),
    routes: [
      {
        ...climb,
        id: 'test',
        name: `Test route ${version}`,
        summary: '',
        days: 1,
        highPointM: 3100,
        highPointName: 'B',
        highestNightM: 3100,
        roadShare: null,
        difficulty: 'easy',
        lastCheckedMonth: null,
        evidence: null,
        landmarks: [],
        geometry: [
          [84, 28.5, 3000],
          [84.01, 28.5, 3100],
        ],
      },
    ],
    days: [
      {
        ...climb,
        routeId: 'test',
        dayNo: 1,
        fromName: 'A',
        toName: 'B',
        walkHours: 1,
        isAcclimatisation: false,
        sleepM: 3100,
        startIndex: 0,
        endIndex: 1,
      },
    ],
  };
}

export function packOf(
  content: PackContent,
  tiles: PackTiles,
  version: number,
  blockBytes?: number,
) {
  const zip = zipPack(content, tiles);
  return { content, tiles, zip, manifest: describePack(zip, version, blockBytes) };
}

export function madeUpPack(version: number, tileBytes = 600_000, blockBytes = 16_384) {
  const tiles = {
    map: madeUpArchive(Math.round(tileBytes * 0.6), version),
    terrain: madeUpArchive(Math.round(tileBytes * 0.4), version + 100),
  };
  return packOf(madeUpContent(version), tiles, version, blockBytes);
}
export type TestPack = ReturnType<typeof madeUpPack>;
