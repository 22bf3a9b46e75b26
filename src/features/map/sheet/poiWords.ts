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

export const WATER_WORDS: Record<WaterKind, { name: string; brief: string; caution: string }> = {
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

export function kindText({ type, waterKind }: Poi): string {
  return waterKind ? WATER_WORDS[waterKind].name : TYPE_NAMES[type];
}

/** Times are rounded to five minutes, and no walk takes none. */
export function timeText(hours: number): string {
  return hoursText(Math.max(hours, 5 / 60));
}
