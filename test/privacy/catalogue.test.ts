import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { CATALOGUE, CATALOGUE_ENTRIES } from '@core/analytics/catalogue';
import { NEVER_RECORDED } from '@core/analytics/neverRecorded';
import { PROJECT_ROOT } from '../../backend/paths';
import { filesUnder } from '../../backend/preview/staleness';

const inProject = (path) => join(PROJECT_ROOT, path);

test('the app tracks every event in the catalogue', () => {
  const callers = filesUnder(inProject('src'))
    .filter((file) => !/\.test\.|analytics/.test(relative(PROJECT_ROOT, file)))
    .map((file) => readFileSync(file, 'utf8'))
    .filter((code) => /\btrack\(/.test(code));
  const isTracked = (name) => callers.some((code) => code.includes(`'${name}'`));
  expect(Object.keys(CATALOGUE).filter((name) => !isTracked(name))).toEqual([]);
});

test('track does not compile with text, a number or an unlisted event', () => {
  const right = [
    "track('map_locate')",
    "track('map_locate', {})",
    "track('map_layer', { layer: 'water' })",
  ];
  const wrong = [
    "track('safety_open')",
    "track('map_layer')",
    "track('map_layer', { layer: String(1) })",
    "track('map_layer', { layer: 'water', zoom: 12 })",
    "track('pack_download', { outcome: 503 })",
    "track('journal_save', { line: 'Headache' })",
  ];
  const lines = ["import { track } from './analytics'", ...right, ...wrong];
  const probe = inProject('src/state/analytics/probe.ts');
  const paths = { '@core/*': [inProject('src/core/*')] };
  const options = { strict: true, noResolve: true, types: [], paths };
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => (file === probe ? lines.join('\n') : ts.sys.readFile(file));
  const sources = ['src/state/analytics/analytics.ts', 'src/core/analytics/catalogue.ts'];
  const program = ts.createProgram([probe, ...sources.map(inProject)], options, host);
  const refused = program
    .getSemanticDiagnostics(program.getSourceFile(probe))
    .map(({ file, start }) => lines[file.getLineAndCharacterOfPosition(start).line]);
  expect(refused).toEqual(wrong);
});

describe('docs/privacy.md', () => {
  const page = readFileSync(inProject('docs/privacy.md'), 'utf8');
  const section = (title) => page.split(`## ${title}\n`)[1].split('\n## ')[0].split('\n');

  test('lists the catalogue', () => {
    const rows = section('What can be counted')
      .filter((line) => line.startsWith('| `'))
      .map((line) =>
        line
          .split('|')
          .slice(1, -1)
          .map((cell) => cell.trim().replaceAll('`', '')),
      );
    expect(rows).toEqual(
      CATALOGUE_ENTRIES.map(([name, { records, prop, reason }]) => [
        name,
        records,
        prop ? `${prop.name}: ${Object.keys(prop.values).join(', ')}` : '',
        reason,
      ]),
    );
  });

  test('lists what is never recorded', () => {
    const points = section('What is never recorded').filter((line) => line.startsWith('- '));
    expect(points).toEqual(NEVER_RECORDED.map((text) => `- ${text}`));
  });
});
