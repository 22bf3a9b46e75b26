import type { Poi, PoiType, WaterKind } from '@core/pack/poi';
import type { GlyphName } from '@ui/Glyph';

export const POI_LOOKS: Record<PoiType, { label: string; icon: GlyphName }> = {
  teahouse: { label: 'Teahouse', icon: 'bed' },
  water: { label: 'Water', icon: 'water' },
  pass: { label: 'Pass', icon: 'image-filter-hdr' },
  village: { label: 'Village', icon: 'home-group' },
  checkpoint: { label: 'Checkpoint', icon: 'passport' },
  health: { label: 'Health post', icon: 'medical-bag' },
  helipad: { label: 'Helipad', icon: 'helicopter' },
};

interface WaterWords {
  label: string;
  /** For a line in a list. */
  brief: string;
  title: string;
  detail: string;
}

export const WATER_WORDS: Record<WaterKind, WaterWords> = {
  stream: {
    label: 'Stream crossing',
    brief: 'Stream: treat before drinking',
    title: 'Treat before drinking',
    detail: 'Untreated stream water. It may be dry, frozen or out of reach below a bridge.',
  },
  spring: {
    label: 'Spring',
    brief: 'Spring: treat before drinking',
    title: 'Treat before drinking',
    detail: 'A mapped spring. Its water is untested, and it may be dry or frozen.',
  },
  tap: {
    label: 'Water tap',
    brief: 'Tap: treat before drinking',
    title: 'Treat before drinking',
    detail: 'Mapped as drinking water, but not known to be purified.',
  },
  station: {
    label: 'Safe-water station',
    brief: 'Reported station: ask in the village',
    title: 'Reported, not confirmed',
    detail: 'Only the village is known, not the spot or whether it is open. Ask there.',
  },
};

export function kindText({ type, waterKind }: Poi): string {
  return waterKind ? WATER_WORDS[waterKind].label : POI_LOOKS[type].label;
}
