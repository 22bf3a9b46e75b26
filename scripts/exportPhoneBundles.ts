// Makes the iOS and Android bundles, and checks that they hold only what belongs on a phone.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { PROJECT_ROOT } from '../backend/paths';
import { filesUnder } from '../backend/preview/staleness';
import { runExpo } from '../backend/preview/webApp';

const OUT_DIR = join(PROJECT_ROOT, 'build', 'phone');

const WEB_PACKAGES = ['maplibre-gl', 'react-dom', 'react-native-web'];
const BACKEND_PACKAGES = [
  '@fastify',
  '@maplibre/vt-pbf',
  'better-sqlite3',
  'commander',
  'fastify',
  'geotiff',
  'osm-pbf-parser-node',
  'yaml',
];
const NOT_FOR_PHONES = [
  /^\/(backend|bench|e2e|plugins|public|regions|scripts|test)\//,
  /^\/(src|app)\/.*(\.(web|test)\.|\/browser[A-Z])/,
  new RegExp(`/node_modules/(${[...WEB_PACKAGES, ...BACKEND_PACKAGES].join('|')})/`),
];

// The Hermes compiler has no Linux build for Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

interface Export {
  bundle: string;
  assets: { ext: string }[];
}

function readJson<Content>(name: string): Content {
  return JSON.parse(readFileSync(join(OUT_DIR, name), 'utf8')) as Content;
}

/** The phone's half of each module that has a web twin, named as a source map names it. */
function phoneTwins(): string[] {
  const files = filesUnder(join(PROJECT_ROOT, 'src'));
  return files
    .filter((file) => files.includes(file.replace(/\.tsx?$/, '.web$&')))
    .map((file) => `/${relative(PROJECT_ROOT, file).replaceAll(sep, '/')}`);
}

function check(platform: string, { bundle, assets }: Export): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const twins = phoneTwins();
  assert(twins.length > 0, 'No phone twin was found in src');
  const absent = twins.filter((twin) => !sources.includes(twin));
  assert.deepEqual(absent, [], `${platform} lacks phone code`);
  const strays = sources.filter((source) => NOT_FOR_PHONES.some((rule) => rule.test(source)));
  assert.deepEqual(strays, [], `${platform} holds web-only or backend code`);

  const kinds = assets.map(({ ext }) => ext);
  assert(kinds.includes('pbf'), `${platform} lacks the map's glyphs`);
  assert(!kinds.includes('wasm'), `${platform} holds the browser's SQLite`);
  assert.equal(bundle.endsWith('.hbc'), canCompile, `${platform} was not compiled for Hermes`);
  const form = canCompile ? 'Hermes bytecode' : 'not compiled';
  console.log(`${platform}: ${sources.length} modules, none web-only or backend; ${form}`);
}

const PLATFORMS = ['ios', 'android'] as const;

runExpo(
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUT_DIR,
  ...(canCompile ? [] : ['--no-bytecode']),
);
const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', Export> }>(
  'metadata.json',
);
for (const platform of PLATFORMS) check(platform, fileMetadata[platform]);
