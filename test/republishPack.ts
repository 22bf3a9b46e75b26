import type { PackContent } from '@core/pack/content';
import { publishPack, zipPack } from '../backend/builder/packFile';
import { openPack } from './packs';
import { scratchDir } from './trek';

/** Publishes a built pack's tiles with other content, in a new folder for the caller to remove. */
export function republishPack(from: string, change: (content: PackContent) => PackContent): string {
  const { content, entries } = openPack(from);
  const tiles = { map: entries['map.pmtiles']!, terrain: entries['terrain.pmtiles']! };
  const dir = scratchDir();
  publishPack(dir, zipPack(change(content), tiles));
  return dir;
}
