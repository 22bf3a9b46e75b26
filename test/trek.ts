import { spawnSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../backend/paths';

/** Arguments for `node` that run the trek command from source. */
export const TREK_ARGS = ['--import', 'tsx', join(PROJECT_ROOT, 'backend', 'cli.ts')];

export function trek(...args: string[]) {
  return spawnSync(process.execPath, [...TREK_ARGS, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: 1 << 28,
  });
}

export const scratchDir = () => mkdtempSync(join(tmpdir(), 'trek-'));
