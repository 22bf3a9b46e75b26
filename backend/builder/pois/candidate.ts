import type { LonLat } from '@core/geo/coordinates';
import type { Poi } from '@core/pack/poi';

/** A point of interest as one source gives it, before merging, naming and measuring. */
export interface Candidate extends Pick<
  Poi,
  'type' | 'nameDevanagari' | 'waterKind' | 'isOvernight'
> {
  at: LonLat;
  name?: string;
  /** A published height, which is taken as it is. */
  publishedM?: number;
  /** OpenStreetMap's `ele`, which is taken if the terrain bears it out. */
  taggedM?: number;
}
