import type { LandmarkKind, PoiSymbol } from './tileSchema';

/**
 * As large as a badge and fully transparent, to keep labels off a spot. An opacity of zero would
 * not do: a renderer may skip such a layer, and its collisions with it.
 */
export const BLANK_ICON = 'blank';

/** A badge reads on either ground; a plain mark comes in a colour for each. */
export type MapIconName =
  | typeof BLANK_ICON
  | Exclude<PoiSymbol, 'village'>
  | `${LandmarkKind | 'peak' | 'village'}-${'day' | 'night'}`;

/**
 * Icon files have this many pixels to the dp. The phone's renderer takes a bundled image at one,
 * so both platforms register them at one and the style shrinks them.
 */
export const ICON_OVERSAMPLING = 3;
