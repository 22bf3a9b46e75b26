import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { madeUpPack } from '@test/download/madeUpPack';
import { scratchDir } from '@test/trek';
import { publishPack } from '../builder/packFile';
import { createTrekServer } from './server';

const { zip } = madeUpPack(1, 5000);
const root = scratchDir();
const packDir = join(root, 'pack');
let server, port, manifest;

/** Unlike fetch, it sends the path and the headers as they are given. */
const ask = (path, headers = {}) =>
  new Promise<any>((resolve, reject) => {
    get({ host: '127.0.0.1', port, path, headers }, async (response) => {
      const body = Buffer.concat(await response.toArray());
      resolve({ status: response.statusCode, headers: response.headers, body });
    }).on('error', reject);
  });

beforeAll(async () => {
  manifest = publishPack(packDir, zip);
  mkdirSync(join(packDir, 'drafts'));
  for (const path of ['outside.zip', 'pack/.inputs', 'pack/next.zip.part', 'pack/drafts/a.zip']) {
    writeFileSync(join(root, path), 'private');
  }
  server = await createTrekServer({ packDir, dataDir: join(root, 'data') });
  port = new URL(await server.listen({ host: '127.0.0.1', port: 0 })).port;
});

afterAll(async () => {
  await server.close();
  rmSync(root, { recursive: true });
});

test('the manifest is checked again each time, by its ETag', async () => {
  const { headers, body } = await ask('/manifest.json');
  expect(JSON.parse(body)).toEqual(manifest);
  expect(headers['cache-control']).toBe('no-cache');
  expect((await ask('/manifest.json', { 'if-none-match': headers.etag })).status).toBe(304);
});

test('the pack is served whole, as it is, to be cached for good', async () => {
  const { headers, body } = await ask(`/${manifest.url}`, { 'accept-encoding': 'gzip' });
  expect(body.equals(zip)).toBe(true);
  expect(headers).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': 'application/zip',
    etag: expect.any(String),
  });
});

test.each([
  ['bytes=10-19', 10, 20],
  ['bytes=4000-', 4000, zip.length],
  ['bytes=-5', zip.length - 5, zip.length],
  ['bytes=4000-999999', 4000, zip.length],
])('Range: %s', async (range, start, end) => {
  const { status, headers, body } = await ask(`/${manifest.url}`, { range });
  expect(status).toBe(206);
  expect(headers['content-range']).toBe(`bytes ${start}-${end - 1}/${zip.length}`);
  expect(body.equals(zip.subarray(start, end))).toBe(true);
});

test('a refusal is not marked as lasting', async () => {
  const beyond = await ask(`/${manifest.url}`, { range: `bytes=${zip.length}-` });
  const unknown = await ask('/pack-9-000000000000.zip');
  expect([beyond.status, unknown.status]).toEqual([416, 404]);
  expect(`${beyond.headers['cache-control']} ${unknown.headers['cache-control']}`).not.toMatch(
    'immutable',
  );
  expect(String(unknown.body) + String(beyond.body)).not.toContain(root);
});

test.each([
  '/',
  '/.inputs',
  '/next.zip.part',
  '/drafts/a.zip',
  '/drafts%2Fa.zip',
  '/../outside.zip',
  '/..%2Foutside.zip',
  '/%2e%2e%5Coutside.zip',
])('%s is not served', async (path) => {
  const { status, body } = await ask(path);
  expect(status).toBe(404);
  expect(String(body)).not.toContain('private');
});

test('a new version is served with no restart, and the last one still is', async () => {
  const next = publishPack(packDir, madeUpPack(2, 5000).zip);
  expect(JSON.parse((await ask('/manifest.json')).body)).toEqual(next);
  for (const { url } of [manifest, next]) expect((await ask(`/${url}`)).status).toBe(200);
});
