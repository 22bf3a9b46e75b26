import { join } from 'node:path';
import { PROJECT_ROOT, REGION_DIR } from '../paths';
import { buildIfStale } from './staleness';

const BUILDER_CODE = ['backend/builder', 'src/core', 'package.json'];

/** `sourcesDir` is null for the sample pack. */
export function buildPackIfStale(outDir: string, sourcesDir: string | null): Promise<void> {
  const inputs = [REGION_DIR, ...BUILDER_CODE.map((path) => join(PROJECT_ROOT, path))];
  return buildIfStale(outDir, sourcesDir ? [...inputs, sourcesDir] : inputs, async () => {
    const { buildPack } = await import('../builder/buildPack');
    await buildPack(outDir, sourcesDir);
  });
}
