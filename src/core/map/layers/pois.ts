// The places that open a sheet when tapped.
import type {
  CircleLayerSpecification,
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS } from '../lettering';
import { mapPalette, TEAHOUSE_BADGE } from '../palette';
import {
  byZoom,
  fromPack,
  iconSize,
  inked,
  isOneOf,
  markIcon,
  nameOverHeight,
  type MapLook,
} from './parts';

const POIS = { type: 'symbol', ...fromPack('poi') } as const;
const NAME: Expression = ['get', 'name'];

/** From here a village's name keeps to the side that the builder found clear of the routes. */
const NEAR_ZOOM = 12;
/** From here every badge shows, even on top of another, and has its name where there is room. */
const STREET_ZOOM = 15;

const GROUPS = {
  teahouse: { symbols: ['teahouse'], ink: 'teahouseText', alwaysFrom: STREET_ZOOM },
  service: {
    symbols: ['checkpoint', 'health', 'helipad'],
    ink: 'quietText',
    alwaysFrom: STREET_ZOOM,
  },
  'water-point': { symbols: ['tap', 'spring', 'stream'], ink: 'waterText', alwaysFrom: 14 },
  station: { symbols: ['station'], ink: 'waterText', alwaysFrom: 1 },
} as const;
type BadgeGroup = keyof typeof GROUPS;

export function badgeLayer(id: BadgeGroup): SymbolLayerSpecification {
  const { symbols, alwaysFrom } = GROUPS[id];
  return {
    id,
    ...POIS,
    filter: isOneOf('symbol', ...symbols),
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': ['get', 'symbol'],
      'icon-size': iconSize([10, 0.65], [13, 0.8], [16, 1]),
      'icon-padding': 0,
      'icon-allow-overlap': ['step', ['zoom'], false, alwaysFrom, true],
      // A station lies at its village's own point, and must not push the village off the map.
      'icon-ignore-placement': id === 'station',
    },
  };
}

/** Apart from the badges and beneath them all, so that no name is written across a badge. */
export function badgeNameLayer(group: BadgeGroup, look: MapLook): SymbolLayerSpecification {
  const { symbols, ink } = GROUPS[group];
  const palette = mapPalette(look.isDark);
  return {
    id: `${group}-name`,
    ...POIS,
    minzoom: STREET_ZOOM,
    filter: isOneOf('symbol', ...symbols),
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
    paint: inked(palette[ink], palette),
  };
}

/** Stands for a lodge whose badge has no room, so that a village never looks short of beds. */
export function teahouseDotLayer(): CircleLayerSpecification {
  return {
    id: 'teahouse-dot',
    type: 'circle',
    ...fromPack('poi'),
    minzoom: NEAR_ZOOM,
    maxzoom: STREET_ZOOM,
    filter: isOneOf('type', 'teahouse'),
    paint: {
      'circle-color': TEAHOUSE_BADGE,
      'circle-radius': byZoom([NEAR_ZOOM, 2], [STREET_ZOOM, 4]),
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 1,
      'circle-stroke-opacity': 0.75,
    },
  };
}

/** Overnight stops, or all other villages: one layer for far zooms and one for near. */
export function villageLayers(id: 'stop' | 'village', look: MapLook): SymbolLayerSpecification[] {
  const palette = mapPalette(look.isDark);
  const isStop = id === 'stop';
  const common = {
    ...POIS,
    filter: ['all', isOneOf('type', 'village'), ['==', ['has', 'isMajor'], isStop]] as Expression,
    paint: inked(palette.text, palette),
  };
  const layout: SymbolLayerSpecification['layout'] = {
    'symbol-sort-key': ['get', 'rank'],
    'icon-image': markIcon('village', look),
    'icon-size': isStop ? iconSize([7, 0.7], [11, 1]) : iconSize([10, 0.55], [13, 0.8]),
    'icon-padding': 0,
    'text-field': ['step', ['zoom'], ['format', NAME, {}], isStop ? 10 : 13, nameOverHeight(look)],
    'text-font': [isStop ? MAP_FONTS.bold : MAP_FONTS.regular],
    'text-size': isStop ? byZoom([7, 10.5], [11, 13.5], [15, 16]) : byZoom([10, 11], [15, 14]),
    'text-radial-offset': isStop ? byZoom([9, 0.55], [10, 0.8]) : 0.6,
    'text-justify': 'auto',
    'text-max-width': 7,
    'text-line-height': 1.1,
    'text-padding': isStop ? 1 : 5,
  };
  return [
    {
      id: `${id}-far`,
      ...common,
      maxzoom: NEAR_ZOOM,
      layout: {
        ...layout,
        'text-variable-anchor': ['left', 'right', 'top', 'bottom', 'top-right', 'top-left'],
      },
    },
    {
      id,
      ...common,
      minzoom: NEAR_ZOOM,
      layout: {
        ...layout,
        'text-anchor': ['get', 'anchor'],
        'text-radial-offset': isStop ? 1.1 : 0.7,
      },
    },
  ];
}

/** A side pass is one that no route crosses. */
export function passLayer(id: 'pass' | 'side-pass', look: MapLook): SymbolLayerSpecification {
  const palette = mapPalette(look.isDark);
  return {
    id,
    ...POIS,
    filter: ['all', isOneOf('type', 'pass'), ['==', ['has', 'isMajor'], id === 'pass']],
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': 'pass',
      'icon-size': iconSize([7, 0.8], [12, 1.25]),
      'icon-padding': 0,
      'text-field': nameOverHeight(look),
      'text-font': [MAP_FONTS.bold],
      'text-size': byZoom([7, 11.5], [13, 15]),
      'text-variable-anchor': ['bottom-left', 'top', 'bottom', 'right'],
      'text-justify': 'auto',
      'text-radial-offset': byZoom([7, 0.7], [12, 1.1]),
      'text-line-height': 1.1,
    },
    paint: inked(palette.passText, palette),
  };
}
