import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';
import { madeUpPack } from '@test/download/madeUpPack';
import { describePack } from '../../../backend/builder/packFile';
import { joinBytes } from './bytes';
import { takeJsonEntries, unpackContent } from './unpack';
import { layoutOf } from './zipEntries';

const PACK = madeUpPack(1, 2000);
const { pois, days } = PACK.content;
const json = (value) => strToU8(JSON.stringify(value));

function rezipped(changes, level = 6) {
  const entries = Object.entries({ ...unzipSync(PACK.zip), ...changes })
    .filter(([, bytes]) => bytes)
    .map(([name, bytes]) => [name, [bytes, { level: name.endsWith('.pmtiles') ? 0 : level }]]);
  return zipSync(Object.fromEntries(entries));
}
const unpack = async (zip, manifest = describePack(zip, 1)) =>
  unpackContent(takeJsonEntries(zip, manifest));
const refusal = (kind) => ({ problem: { kind } });

test('reads arrays on one line or many, stored or deflated', async () => {
  expect(await unpack(PACK.zip)).toEqual(PACK.content);
  expect(await unpack(rezipped({ 'pois.json': json(pois) }, 0))).toEqual(PACK.content);
});

test('keeps Devanagari whole across slices', async () => {
  const many = Array.from({ length: 400 }, (_, index) => ({ ...pois[0], id: String(index) }));
  expect((await unpack(rezipped({ 'pois.json': json(many) }, 0))).pois).toEqual(many);
});

test('ignores entries that it does not know, wherever their names point', async () => {
  const strays = { '../../trek.db': json(1), '/etc/pois.json': json(2), '../pois.json': json(3) };
  expect(await unpack(rezipped(strays))).toEqual(PACK.content);
});

test.each([
  ['a place off the globe', { 'pois.json': json([{ ...pois[0], lat: 91 }]) }],
  ['a day past the end of its route', { 'route-days.json': json([{ ...days[0], endIndex: 2 }]) }],
  ['a day of no route', { 'route-days.json': json([{ ...days[0], routeId: 'other' }]) }],
  ['text that is not JSON', { 'routes.json': strToU8('routes') }],
  ['no region', { 'region.json': json([]) }],
  ['an archive that is none', { 'map.pmtiles': new Uint8Array(500) }],
  ['an archive that is cut short', { 'map.pmtiles': PACK.tiles.map.subarray(0, 500) }],
])('refuses %s', async (_, changes) => {
  await expect(unpack(rezipped(changes))).rejects.toMatchObject(refusal('invalid'));
});

test('refuses a zip that is not laid out as its manifest says', async () => {
  for (const changes of [{ 'pois.json': null }, { 'pois.json': json([]) }]) {
    await expect(unpack(rezipped(changes), PACK.manifest)).rejects.toMatchObject(
      refusal('invalid'),
    );
  }
});

test('stops at an entry that unpacks to more than it states', async () => {
  const zip = Buffer.from(rezipped({ 'pois.json': new Uint8Array(20e6).fill(10) }));
  const statedSizeAt = zip.indexOf('pois.json') - 8;
  zip.writeUInt32LE(100, statedSizeAt);
  await expect(unpack(zip)).rejects.toMatchObject(refusal('invalid'));
});

test('refuses a record over the limit', async () => {
  const zip = rezipped({ 'pois.json': json([{ ...pois[0], name: 'x'.repeat(1_100_000) }]) });
  await expect(unpack(zip)).rejects.toMatchObject(refusal('tooLarge'));
});

test('a zip with deflated tiles or without stated sizes cannot be published', () => {
  expect(() => layoutOf(zipSync(unzipSync(PACK.zip)))).toThrow('must be stored');
  const chunks = [];
  const streamed = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipPassThrough('map.pmtiles');
  streamed.add(entry);
  entry.push(PACK.tiles.map, true);
  streamed.end();
  expect(() => layoutOf(joinBytes(chunks))).toThrow('does not state its size');
});
