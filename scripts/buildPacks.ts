// Builds the packs that tests and benchmarks use.
import { buildPackIfStale } from '../backend/preview/pack';
import { REAL_PACK_DIR, SAMPLE_PACK_DIR } from '../test/packs';
import { hasShared, sharedPath } from '../test/shared';

async function buildPacks(): Promise<void> {
  await buildPackIfStale(SAMPLE_PACK_DIR, null);
  if (hasShared) await buildPackIfStale(REAL_PACK_DIR, sharedPath('annapurna'));
  else console.error('Skipped the real pack: ../shared is absent.');
}

void buildPacks();
