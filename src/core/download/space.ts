import type { PackManifest } from '../pack/manifest';

/** The download's own record, and the slack at the end of each file. */
const BOOKKEEPING_BYTES = 65_536;

/** Room for the places and routes in SQLite, or in an update for the journal of the old ones. */
function rowBytes({ contentBytes }: PackManifest): number {
  return Math.ceil(contentBytes * 1.1) + 32_768;
}

/**
 * The free space that it takes to fetch the rest of a pack and install it. A new download needs
 * 1.2 times the pack's size; only a pack with hardly any tiles needs more, for its rows.
 */
export function bytesNeeded(manifest: PackManifest, keptBytes: number | null): number {
  const toFinish = manifest.sizeBytes - (keptBytes ?? 0) + rowBytes(manifest);
  if (keptBytes !== null) return toFinish;
  return Math.max(Math.ceil((manifest.sizeBytes * 6) / 5), toFinish + BOOKKEEPING_BYTES);
}
