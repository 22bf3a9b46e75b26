import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describeWithShared } from '@test/describeWithShared';
import { expectMounted } from '@test/download/expectations';
import { madeUpPack, packOf } from '@test/download/madeUpPack';
import { TestPhone } from '@test/download/phone';
import { publishedIn, StandIn } from '@test/download/standIn';
import { openPack, REAL_PACK_DIR } from '@test/packs';
import { scratchDir } from '@test/trek';
import { publishPack } from '../../../backend/builder/packFile';
import { createFetchHost } from './packFetch';

const PACK = madeUpPack(1);
const NGINX = [...process.env.PATH.split(delimiter), '/usr/sbin']
  .map((dir) => join(dir, 'nginx'))
  .find((path) => existsSync(path));

let phone;
let cleanUps = [];

async function appAt(url) {
  const app = await phone.launch(createFetchHost((name) => `${url}/${name}`));
  cleanUps.push(app.kill);
  return app;
}

async function appOn(standIn) {
  const { url, close } = await standIn.listen();
  cleanUps.push(close);
  return appAt(url);
}

beforeEach(() => (phone = new TestPhone()));
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
  cleanUps = [];
  phone.remove();
});

test.each([
  { kind: 'cut', at: 100_000 },
  { kind: 'flip', at: 100_000 },
  { kind: 'status', status: 503, retryAfter: '1' },
  { kind: 'status', status: 404 },
  { kind: 'status', status: 416 },
  { kind: 'ignoreRange' },
  { kind: 'wrongRange', shift: 1 },
  { kind: 'login' },
])('over real HTTP, it gets past %j', async (fault) => {
  const standIn = new StandIn(PACK);
  standIn.faultFor = () => standIn.asked.length === 3 && fault;
  const app = await appOn(standIn);
  await app.machine.start();
  expectMounted(phone, app, PACK);
});

test('a pause ends a stalled request at once', async () => {
  const standIn = new StandIn(PACK);
  standIn.breakPack({ kind: 'stall', at: 100_000 });
  const app = await appOn(standIn);
  void app.machine.start();
  while (standIn.ranges.length < 2) await sleep(5);
  await app.machine.pause();
  expect(app.status.state).toBe('paused');
});

test('a server that has gone is "unreachable"', async () => {
  const { url, close } = await new StandIn(PACK).listen();
  close();
  expect(await (await appAt(url)).machine.check()).toEqual({ kind: 'unreachable' });
});

describeWithShared('the real pack', () => {
  test('installs, and updates, with exactly 1.2 times its size free', async () => {
    const real = publishedIn(REAL_PACK_DIR);
    const { content, entries } = openPack(REAL_PACK_DIR);
    const tiles = { map: entries['map.pmtiles'], terrain: entries['terrain.pmtiles'] };
    const rebuilt = packOf({ ...content, pois: content.pois.slice(1) }, tiles, 2);
    const standIn = new StandIn(real);
    const app = await appOn(standIn);
    for (const pack of [{ ...real, content, tiles }, rebuilt]) {
      standIn.publish(pack);
      phone.leaveFree(Math.ceil(pack.zip.length * 1.2));
      await app.machine.start();
      expect(app.status.problem).toBeNull();
      expectMounted(phone, app, pack);
    }
    await app.machine.restore();
    expectMounted(phone, app, rebuilt);
  });
});

const skipsNginx = !NGINX && process.env.CI !== 'true';
if (skipsNginx) process.stderr.write('Skipped the static host test: nginx is not installed.\n');

(skipsNginx ? test.skip : test)('it downloads from nginx serving the same folder', async () => {
  const dir = scratchDir();
  cleanUps.push(() => rmSync(dir, { recursive: true }));
  chmodSync(dir, 0o755);
  publishPack(join(dir, 'pack'), PACK.zip);
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  writeFileSync(
    join(dir, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
     http {
       access_log access.log; gzip on; gzip_types application/json;
       types { application/json json; application/zip zip; }
       ${temporary.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
       server { listen 127.0.0.1:${port}; root pack; }
     }`,
  );
  const nginx = spawn(NGINX ?? 'nginx', ['-p', dir, '-c', 'nginx.conf', '-e', 'error.log']);
  const exit = once(nginx, 'exit');
  cleanUps.push(() => (nginx.kill(), exit));
  await once(nginx, 'spawn');
  // Written once nginx holds the port.
  while (!existsSync(join(dir, 'nginx.pid')) && nginx.exitCode === null) await sleep(10);
  expect(nginx.exitCode).toBeNull();

  const app = await appAt(`http://127.0.0.1:${port}`);
  await app.machine.start();
  expectMounted(phone, app, PACK);
  expect(readFileSync(join(dir, 'access.log'), 'utf8')).toMatch(/\.zip HTTP\/1.1" 206/);
});
