/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require. */
// Drawn by scripts/drawGlyphs.ts and scripts/drawMapIcons.ts.
import type { MapIconName } from '@core/map/icons';
import { GLYPH_RANGE, MAP_FONTS } from '@core/map/lettering';

const range = `${GLYPH_RANGE.start}-${GLYPH_RANGE.end}`;

export const GLYPH_FILES: { font: string; range: string; module: number }[] = [
  { font: MAP_FONTS.regular, range, module: require('./glyphs/NotoSans-Regular.pbf') },
  { font: MAP_FONTS.bold, range, module: require('./glyphs/NotoSans-Bold.pbf') },
  { font: MAP_FONTS.italic, range, module: require('./glyphs/NotoSans-Italic.pbf') },
];

/** To be registered at a scale of one; the style sizes them. */
export const MAP_ICONS: Record<MapIconName, number> = {
  'airport-day': require('./icons/airport-day.png'),
  'airport-night': require('./icons/airport-night.png'),
  blank: require('./icons/blank.png'),
  'camp-day': require('./icons/camp-day.png'),
  'camp-night': require('./icons/camp-night.png'),
  checkpoint: require('./icons/checkpoint.png'),
  health: require('./icons/health.png'),
  helipad: require('./icons/helipad.png'),
  pass: require('./icons/pass.png'),
  'peak-day': require('./icons/peak-day.png'),
  'peak-night': require('./icons/peak-night.png'),
  'shelter-day': require('./icons/shelter-day.png'),
  'shelter-night': require('./icons/shelter-night.png'),
  spring: require('./icons/spring.png'),
  station: require('./icons/station.png'),
  stream: require('./icons/stream.png'),
  tap: require('./icons/tap.png'),
  teahouse: require('./icons/teahouse.png'),
  'temple-day': require('./icons/temple-day.png'),
  'temple-night': require('./icons/temple-night.png'),
  'viewpoint-day': require('./icons/viewpoint-day.png'),
  'viewpoint-night': require('./icons/viewpoint-night.png'),
  'village-day': require('./icons/village-day.png'),
  'village-night': require('./icons/village-night.png'),
};
