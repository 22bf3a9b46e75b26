// Installs the package outside the checkout, from `npm pack` and from a git URL, and uses each
// command there. The git install takes the last commit.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PROJECT_ROOT } from '../backend/paths';
import { openPack } from '../test/packs';
import { scratchDir } from '../test/trek';

const env = { ...process.env, TREK_SOURCES: undefined };

function run(cwd: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function whileServing(
  cwd: string,
  args: string[],
  visit: (address: string) => Promise<void>,
): Promise<void> {
  const server = spawn('npx', ['--no', '--', 'trek', ...args, '--port', '0'], {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [printed] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  assert.match(String(printed), /^http:/, 'trek did not start');
  await visit(String(printed).trim()).finally(() => process.kill(-(server.pid as number)));
}

async function expectPackAt(address: string): Promise<void> {
  const manifest = await (await fetch(`${address}/manifest.json`)).json();
  const pack = await (await fetch(`${address}/${manifest.url}`)).arrayBuffer();
  assert.equal(pack.byteLength, manifest.sizeBytes);
}

/** Every file that the app keeps for offline use must have come along. */
async function expectAppAt(address: string): Promise<void> {
  assert.match(await (await fetch(address)).text(), /<script src="\/_expo\//);
  const worker = await (await fetch(`${address}/offline.js`)).text();
  const { files } = JSON.parse(worker.slice(worker.indexOf('{'), worker.indexOf(';\n')));
  for (const file of files)
    assert((await fetch(address + file, { method: 'HEAD' })).ok, `${file} is missing`);
}

async function prove(dir: string, source: string): Promise<void> {
  mkdirSync(dir);
  writeFileSync(join(dir, 'package.json'), '{}');
  run(dir, 'npm', 'install', '--no-audit', '--no-fund', '--loglevel=error', source);
  const trek = (...args: string[]): string => run(dir, 'npx', '--no', '--', 'trek', ...args);

  await whileServing(dir, [], (address) => expectPackAt(address).then(() => expectAppAt(address)));
  trek('pack', '--sample', '--out', 'pack');
  await whileServing(dir, ['serve', '--pack', 'pack', '--data', 'usage'], expectPackAt);
  JSON.parse(trek('report', '--data', 'usage', '--json'));

  const { region, routes } = openPack(join(dir, 'pack')).content;
  assert(region.isSample);
  const line = routes[0]?.geometry ?? [];
  const points = line.map(([lon, lat], hour) => {
    const time = new Date(Date.UTC(2024, 2, 1, hour)).toISOString();
    return `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;
  });
  writeFileSync(join(dir, 'walk.gpx'), `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  assert.equal(JSON.parse(trek('gpx', 'walk.gpx')).points, line.length);
  assert(JSON.parse(trek('check', 'walk.gpx', '--pack', 'pack')).length > 0);
  console.log(`Every command works when installed from ${source}`);
}

async function proveBoth(): Promise<void> {
  const dir = scratchDir();
  run(PROJECT_ROOT, 'npm', 'pack', '--loglevel=error', '--pack-destination', dir);
  await prove(join(dir, 'from-tarball'), join(dir, readdirSync(dir)[0] ?? ''));
  await prove(join(dir, 'from-git'), `git+${pathToFileURL(PROJECT_ROOT)}`);
  rmSync(dir, { recursive: true });
}

void proveBoth();
