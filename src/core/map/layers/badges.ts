// Teahouses, water and services. No badge covers another: one that has no room leaves its dot.
import type {
  CircleLayerSpecification,
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BLANK_ICON } from '../icons';
import { MAP_FONTS } from '../lettering';
import { BADGE_COLORS, mapPalette } from '../palette';
import { byZoom, fromPack, iconSize, inked, isOneOf, NAME, type MapLook } from './parts';

const WHITE = '#FFFFFF';
const DOT_ZOOM = 12;
const NAME_ZOOM = 15;

const GROUPS = {
  teahouse: { symbols: ['teahouse'], ink: 'teahouseText' },
  service: { symbols: ['checkpoint', 'health', 'helipad'], ink: 'quietText' },
  'water-point': { symbols: ['tap', 'spring', 'stream'], ink: 'waterText' },
  station: { symbols: ['station'], ink: 'waterText' },
} as const;
type BadgeGroup = keyof typeof GROUPS;

const placesIn = (group: BadgeGroup): ReturnType<typeof fromPack> & { filter: Expression } => ({
  ...fromPack('poi'),
  filter: isOneOf('symbol', ...GROUPS[group].symbols),
});

export function badgeLayer(id: BadgeGroup): SymbolLayerSpecification {
  // A station lies in the middle of its village, and must not push the village off the map.
  const isStation = id === 'station';
  return {
    id,
    type: 'symbol',
    ...placesIn(id),
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': ['get', 'symbol'],
      'icon-size': iconSize([10, 0.65], [13, 0.8], [16, 0.9]),
      'icon-padding': 0,
      'icon-allow-overlap': isStation,
      'icon-ignore-placement': isStation,
    },
  };
}

/** Claims a station's room from the layers beneath this one only. */
export function stationRoomLayer(): SymbolLayerSpecification {
  const station = badgeLayer('station');
  return {
    ...station,
    id: 'station-room',
    layout: { ...station.layout, 'icon-image': BLANK_ICON, 'icon-ignore-placement': false },
  };
}

/** Apart from the badges and beneath them all, so that no name is written across a badge. */
export function badgeNameLayer(group: BadgeGroup, look: MapLook): SymbolLayerSpecification {
  const palette = mapPalette(look.isDark);
  return {
    id: `${group}-name`,
    type: 'symbol',
    ...placesIn(group),
    minzoom: NAME_ZOOM,
    layout: {
      'text-field': NAME,
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 1.4,
      'text-justify': 'auto',
      'text-max-width': 8,
      'text-line-height': 1.1,
    },
    paint: inked(palette[GROUPS[group].ink], palette),
  };
}

/** Lies under each badge, so that a village never looks short of beds, water or help. */
export function badgeDotLayer(group: BadgeGroup): CircleLayerSpecification {
  const { teahouse, health, office, water } = BADGE_COLORS;
  return {
    id: `${group}-dot`,
    type: 'circle',
    ...placesIn(group),
    minzoom: DOT_ZOOM,
    paint: {
      'circle-color': [
        'match',
        ['get', 'symbol'],
        'teahouse',
        teahouse,
        'health',
        health,
        ['tap', 'spring'],
        water,
        'stream',
        WHITE,
        office,
      ],
      'circle-radius': byZoom([DOT_ZOOM, 2], [NAME_ZOOM, 4]),
      // An open stream is hollow, as its badge is.
      'circle-stroke-color': ['match', ['get', 'symbol'], 'stream', water, WHITE],
      'circle-stroke-width': 1,
      'circle-stroke-opacity': 0.75,
    },
  };
}
