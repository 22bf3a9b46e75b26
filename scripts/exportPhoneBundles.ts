// Makes the iOS and Android bundles, and checks that they hold only what belongs on a phone.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../backend/paths';
import { filesUnder } from '../backend/preview/staleness';
import { runExpo } from '../backend/preview/webApp';

const OUT_DIR = join(PROJECT_ROOT, 'build', 'phone');
const NOT_FOR_PHONES =
  /^\/(backend|test|e2e|bench|scripts)\/|^\/(src|app)\/.*\.(web|test)\.|node_modules\/(maplibre-gl|react-dom|react-native-web|fastify|better-sqlite3)\//;

// The Hermes compiler has no Linux build for Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runExpo(
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  OUT_DIR,
  ...bytecode,
);

for (const platform of ['ios', 'android']) {
  const sources = filesUnder(join(OUT_DIR, '_expo', 'static', 'js', platform))
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources);
  assert(
    sources.some((source) => source.startsWith('/src/features/map/')),
    `${platform} has no map`,
  );
  assert(
    sources.some((source) => source.includes('maplibre-react-native')),
    `${platform} has no native map`,
  );
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none web-only or backend`);
}
