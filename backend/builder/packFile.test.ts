import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { madeUpPack } from '@test/download/madeUpPack';
import { openPack } from '@test/packs';
import { scratchDir } from '@test/trek';
import { publishPack, zipPack } from './packFile';

const pack = (version) => madeUpPack(version, 5000);

let dir;
beforeEach(() => (dir = scratchDir()));
afterEach(() => rmSync(dir, { recursive: true }));

test('the manifest describes an ordinary zip, and says where its tiles lie', () => {
  const { zip, content, tiles } = pack(1);
  const { url, checksum, sizeBytes, archives } = publishPack(dir, zip);
  const file = readFileSync(join(dir, url));
  expect(createHash('sha256').update(file).digest('hex')).toBe(checksum);
  expect(file).toHaveLength(sizeBytes);
  expect(openPack(dir).content).toEqual(content);
  for (const [name, { offset, length }] of Object.entries(archives)) {
    expect(file.subarray(offset, offset + length).equals(tiles[name])).toBe(true);
  }
});

test('the version rises only when the bytes change, even past a broken manifest', () => {
  expect(publishPack(dir, pack(1).zip).version).toBe(1);
  expect(publishPack(dir, pack(1).zip).version).toBe(1);
  writeFileSync(join(dir, 'manifest.json'), '{');
  expect(publishPack(dir, pack(2).zip).version).toBe(2);
});

test('two earlier packs are kept, and files of other names are left alone', () => {
  writeFileSync(join(dir, 'holiday.zip'), '');
  for (let version = 1; version <= 11; version++) publishPack(dir, pack(version).zip);
  const names = readdirSync(dir).map((name) => name.replace(/-\w{12}\.zip/, ''));
  expect(names.sort()).toEqual(['holiday.zip', 'manifest.json', 'pack-10', 'pack-11', 'pack-9']);
});

test('content that the app would refuse is not packed', () => {
  const { content, tiles } = pack(1);
  const zipWith = (change) => () => zipPack({ ...content, ...change }, tiles);
  expect(zipWith({ pois: [{ ...content.pois[0], lat: 91 }] })).toThrow('pois.json: lat');
  expect(zipWith({ pois: [{ ...content.pois[0], name: 'x'.repeat(1e6) }] })).toThrow('limit');
  expect(zipWith({ routes: [] })).toThrow('outside the line');
});
