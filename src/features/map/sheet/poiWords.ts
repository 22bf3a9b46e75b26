import { hoursText } from '@core/format/figures';
import type { Poi, PoiType, WaterKind } from '@core/pack/poi';

export const TYPE_NAMES: Record<PoiType, string> = {
  teahouse: 'Teahouse',
  water: 'Water',
  pass: 'Pass',
  village: 'Village',
  checkpoint: 'Checkpoint',
  health: 'Health post',
  helipad: 'Helipad',
};

const WATER_WORDS: Record<WaterKind, { name: string; brief: string; caution: string }> = {
  stream: {
    name: 'Stream crossing',
    brief: 'Stream: treat before drinking',
    caution: 'Treat before drinking. It may be dry, frozen or far below a bridge.',
  },
  spring: {
    name: 'Spring',
    brief: 'Spring: treat before drinking',
    caution: 'Treat before drinking. It is untested, and may be dry or frozen.',
  },
  tap: {
    name: 'Water tap',
    brief: 'Tap: treat before drinking',
    caution: 'Treat before drinking. It is mapped as drinking water, but may not be purified.',
  },
  station: {
    name: 'Reported water station',
    brief: 'Reported: ask in the village',
    caution: 'Ask in the village: neither the exact spot nor whether it is open is known.',
  },
};

/** The map does not tell a lodge from a tea stall, and nobody should plan a night at this height. */
const HIGHEST_BED_M = 5000;
const TOO_HIGH_WORDS = {
  brief: 'Do not count on a bed',
  caution: 'Do not count on a bed this high. It may be only a tea stall, or shut.',
};

/** How far to trust a place, where that needs saying. */
export function warningOf(poi: Poi): { brief: string; caution: string } | null {
  if (poi.waterKind) return WATER_WORDS[poi.waterKind];
  return poi.type === 'teahouse' && poi.elevationM > HIGHEST_BED_M ? TOO_HIGH_WORDS : null;
}

export function kindText({ type, waterKind }: Poi): string {
  return waterKind ? WATER_WORDS[waterKind].name : TYPE_NAMES[type];
}

/** Times are rounded to five minutes, and no walk takes none. */
export function timeText(hours: number): string {
  return hoursText(Math.max(hours, 5 / 60));
}
