import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../backend/paths';

// In a process of its own, since ESLint loads its config with an import() that Jest forbids.
const LINT = `
const eslint = new (require('eslint').ESLint)();
(async () => {
  const found = [];
  for (const [filePath, code] of JSON.parse(process.argv[1])) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    found.push(messages.map(({ message }) => message).join(' '));
  }
  console.log(JSON.stringify(found));
})();`;

/** The probes, each a file name and its code, on which the project's lint does not say `message`. */
function passing(probes, message) {
  const args = ['-e', LINT, JSON.stringify(probes)];
  const found = JSON.parse(
    execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' }),
  );
  return probes.filter((_, index) => !found[index].includes(message));
}

function importFrom(folder) {
  const file = readdirSync(join(PROJECT_ROOT, 'src', folder)).find((name) =>
    /^\w+\.ts$/.test(name),
  );
  return `import '@${folder}/${file.replace('.ts', '')}';`;
}

test('only src/data/network may use the network', () => {
  const allowed = ['src/data/network/probe.ts', "void fetch('/');"];
  const places = [
    'app',
    'src/core/gpx',
    'src/data/analytics',
    'src/state',
    'src/ui',
    'src/features/safety',
  ];
  const ways = [
    "void globalThis.fetch('/');",
    'void new XMLHttpRequest();',
    "void new WebSocket('/');",
    "navigator.sendBeacon('/');",
    "import { fetch } from 'expo/fetch';",
    "import { File } from 'expo-file-system'; void File.downloadFileAsync;",
    "import { uploadAsync } from 'expo-file-system/legacy';",
    "import { uploadFiles } from '@dr.pogodin/react-native-fs';",
    "import NetInfo from '@react-native-community/netinfo';",
  ];
  const probes = [
    allowed,
    ...places.map((place) => [`${place}/probe.ts`, allowed[1]]),
    ...ways.map((code) => ['src/features/journal/probe.tsx', code]),
  ];
  expect(passing(probes, 'Only src/data/network may use the network')).toEqual([allowed]);
});

test('analytics cannot import the journal, spending, tracks or position', () => {
  const allowed = ['src/state/analytics/probe.ts', importFrom('data/network')];
  const personal = ['journal', 'spend', 'tracks', 'location'];
  const probes = [
    allowed,
    ...personal.map((name) => ['src/state/analytics/probe.ts', importFrom(`state/${name}`)]),
    ...personal.map((name) => ['src/data/analytics/probe.ts', importFrom(`data/${name}`)]),
    ['src/core/analytics/probe.ts', importFrom('core/gpx')],
  ];
  expect(passing(probes, 'Analytics must not be able to see personal data')).toEqual([allowed]);
});

test('Safety, the GPS and what depends on position cannot import analytics', () => {
  const places = ['features/safety', 'state/location', 'features/map/stage', 'features/map/sheet'];
  const probes = places.map((place) => [`src/${place}/probe.ts`, importFrom('state/analytics')]);
  expect(passing(probes, 'Nothing here may be counted')).toEqual([]);
});

test('the app cannot use what Hermes lacks', () => {
  const present = [
    '[1].toReversed().findLast(Boolean);',
    '[...new Map().values()].map(String);',
    'Object.values({}).map(String);',
    'new Map().keys().next();',
    'new Intl.DateTimeFormat();',
    "new TextDecoder('utf-8');",
    'AbortSignal.timeout(1);',
  ];
  const lacking = [
    '[1].toSorted();',
    'Map.groupBy([], String);',
    'new Map().values().map(String);',
    "''.matchAll(/a/g).toArray();",
    'Iterator.from([]);',
    'new Uint8Array().toHex();',
    "RegExp.escape('');",
    'new Intl.PluralRules();',
    "new Intl.Locale('ne');",
    "new TextDecoder('utf-16le');",
    'crypto.randomUUID();',
    'signal.throwIfAborted();',
    'signal.reason;',
    'Temporal.Now;',
    'WebAssembly.Module;',
    "Buffer.from('');",
    "import 'node:fs';",
  ];
  const inApp = (code) => ['src/core/gpx/probe.ts', code];
  const inNetwork = ['src/data/network/probe.ts', lacking[0]];
  const probes = [...[...present, ...lacking].map(inApp), inNetwork];
  expect(passing(probes, 'lacks this')).toEqual(present.map(inApp));
});
