import { create } from 'zustand';
import type { PackContent } from '@core/pack/content';
import type { PackRegion } from '@core/pack/region';

export interface InstalledPack {
  version: number;
  /** On the phone: its files and its rows. */
  sizeBytes: number;
  region: PackRegion;
  /** Unique to the pack: a file:// URI on the phone, a name for `openArchive` in a browser. */
  archives: { map: string; terrain: string };
}

interface InstalledState {
  status: 'loading' | 'none' | 'ready';
  pack: InstalledPack | null;
  /** Follows `pack`, which is all that the map needs in order to draw. */
  content: PackContent | null;
}

export const useInstalledPack = create<InstalledState>(() => ({
  status: 'loading',
  pack: null,
  content: null,
}));
