import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { PackContent } from '@core/pack/content';
import { PROJECT_ROOT } from '../backend/paths';
import { hasShared } from './shared';

// Built by `npm run build:packs`, which `npm test` and `npm run bench` run first.
export const REAL_PACK_DIR = join(PROJECT_ROOT, 'build', 'packs', 'real');
export const SAMPLE_PACK_DIR = join(PROJECT_ROOT, 'build', 'packs', 'sample');
export const BEST_PACK_DIR = hasShared ? REAL_PACK_DIR : SAMPLE_PACK_DIR;

export function openPack(dir: string) {
  const manifest = JSON.parse(readFileSync(join(dir, 'manifest.json'), 'utf8'));
  const entries = unzipSync(readFileSync(join(dir, manifest.url)));
  const json = (name: string) => JSON.parse(strFromU8(entries[name]!));
  const content: PackContent = {
    region: json('region.json'),
    pois: json('pois.json'),
    routes: json('routes.json'),
    days: json('route-days.json'),
  };
  return { manifest, entries, content };
}
