import { join, resolve } from 'node:path';

/** One level up both from backend/ and from the bundled command in dist/. */
export const PROJECT_ROOT = resolve(__dirname, '..');

export const REGION_DIR = join(PROJECT_ROOT, 'regions', 'annapurna');
export const WEB_APP_DIR = join(PROJECT_ROOT, 'dist', 'web');
