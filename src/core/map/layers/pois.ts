// The places that open a sheet when tapped.
import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS } from '../lettering';
import { mapPalette } from '../palette';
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

export const POI_LAYER_IDS = [
  'service',
  'teahouse',
  'water-point',
  'village',
  'side-pass',
  'stop',
  'pass',
] as const;
type PoiLayerId = (typeof POI_LAYER_IDS)[number];

const POIS = { type: 'symbol', ...fromPack('poi') } as const;
const NAME: Expression = ['get', 'name'];

/** From here every badge shows, even on top of another, so that each can be tapped. */
const CROWD_ZOOM = 15;

function badgeLayer(
  id: PoiLayerId,
  filter: Expression,
  color: string,
  look: MapLook,
): SymbolLayerSpecification {
  return {
    id,
    ...POIS,
    filter,
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': ['get', 'symbol'],
      'icon-size': iconSize([10, 0.65], [13, 0.85], [16, 1]),
      'icon-padding': 0,
      'icon-allow-overlap': ['step', ['zoom'], false, CROWD_ZOOM, true],
      'text-field': ['step', ['zoom'], '', CROWD_ZOOM, NAME],
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.2,
      'text-justify': 'auto',
      'text-max-width': 8,
      'text-optional': true,
    },
    paint: inked(color, mapPalette(look.isDark)),
  };
}

function villageLayer(id: 'village' | 'stop', look: MapLook): SymbolLayerSpecification {
  const palette = mapPalette(look.isDark);
  const isStop = id === 'stop';
  return {
    id,
    ...POIS,
    filter: ['all', isOneOf('type', 'village'), ['==', ['has', 'isMajor'], isStop]],
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': markIcon('village', look),
      'icon-size': isStop ? iconSize([7, 0.7], [11, 1]) : iconSize([10, 0.55], [13, 0.8]),
      'icon-padding': 0,
      'text-field': [
        'step',
        ['zoom'],
        ['format', NAME, {}],
        isStop ? 10 : 13,
        nameOverHeight(look),
      ],
      'text-font': [isStop ? MAP_FONTS.bold : MAP_FONTS.regular],
      'text-size': isStop ? byZoom([7, 10.5], [11, 13.5], [15, 16]) : byZoom([10, 11], [15, 14]),
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 0.6,
      'text-justify': 'auto',
      'text-max-width': 7,
      'text-line-height': 1.1,
      'text-padding': isStop ? 1 : 5,
    },
    paint: inked(palette.text, palette),
  };
}

/** A pass that no route crosses gives way to the overnight stops. */
function passLayer(id: 'pass' | 'side-pass', look: MapLook): SymbolLayerSpecification {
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
      'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
      'text-radial-offset': 0.9,
      'text-line-height': 1.1,
    },
    paint: inked(palette.passText, palette),
  };
}

export function poiLayers(look: MapLook): Record<PoiLayerId, SymbolLayerSpecification> {
  const palette = mapPalette(look.isDark);
  return {
    service: badgeLayer(
      'service',
      isOneOf('type', 'checkpoint', 'health', 'helipad'),
      palette.quietText,
      look,
    ),
    teahouse: badgeLayer('teahouse', isOneOf('type', 'teahouse'), palette.teahouseText, look),
    'water-point': badgeLayer('water-point', isOneOf('type', 'water'), palette.waterText, look),
    village: villageLayer('village', look),
    stop: villageLayer('stop', look),
    'side-pass': passLayer('side-pass', look),
    pass: passLayer('pass', look),
  };
}
