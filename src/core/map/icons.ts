import type { LandmarkKind, PoiSymbol } from './tileSchema';

/** A badge reads on either ground; a plain mark comes in a colour for each. */
export type MapIconName =
  Exclude<PoiSymbol, 'village'> | `${LandmarkKind | 'peak' | 'village'}-${'day' | 'night'}`;

/**
 * Icon files have this many pixels to the dp. The phone's renderer takes a bundled image at one,
 * so both platforms register them at one and the style shrinks them.
 */
export const ICON_OVERSAMPLING = 3;
