import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../../paths';

/**
 * The sources folder to use when none is named, or null for the sample pack. TREK_SOURCES is taken
 * on trust, so that a typing error in it is refused and does not quietly give the sample.
 */
export function defaultSourcesDir(root = PROJECT_ROOT): string | null {
  const usual = [join(root, 'sources'), join(root, '..', 'shared', 'annapurna')];
  return process.env.TREK_SOURCES || (usual.find((dir) => existsSync(dir)) ?? null);
}
