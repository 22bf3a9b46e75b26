import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { PROJECT_ROOT, WEB_APP_DIR } from '../paths';
import { Refusal } from '../refusal';
import { buildIfStale, filesUnder, fingerprint } from './staleness';

const inProject = (...parts: string[]): string => join(PROJECT_ROOT, ...parts);
const INPUTS = [
  'app',
  'src',
  'assets',
  'public',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
];

/** Served as their libraries ship them: Metro bundles neither this worker nor index.html's font. */
const UNBUNDLED = {
  'maplibre/maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'fonts/devanagari.woff2':
    '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2',
};

/** Runs Expo's command line with no network use and no telemetry. */
export function runExpo(...args: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [inProject('node_modules/expo/bin/cli'), ...args],
    {
      cwd: PROJECT_ROOT,
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    },
  );
  if (status !== 0) throw new Refusal(`expo ${args[0]} failed; its output is above.`);
}

/** Tells the service worker which files make up this build, so that the app reloads offline. */
function listFilesForOffline(): void {
  const worker = join(WEB_APP_DIR, 'offline.js');
  const files = filesUnder(WEB_APP_DIR).filter((file) => file !== worker);
  const build = {
    id: fingerprint(files).slice(0, 16),
    files: files.map((file) => `/${relative(WEB_APP_DIR, file).replaceAll(sep, '/')}`),
  };
  writeFileSync(worker, `self.BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}

export function buildWebAppIfStale(): Promise<void> {
  return buildIfStale(
    WEB_APP_DIR,
    INPUTS.map((input) => inProject(input)),
    async () => {
      console.error('Building the web app');
      runExpo('export', '--platform', 'web', '--output-dir', WEB_APP_DIR);
      for (const [served, shipped] of Object.entries(UNBUNDLED)) {
        cpSync(inProject('node_modules', shipped), join(WEB_APP_DIR, served));
      }
      listFilesForOffline();
    },
  );
}
