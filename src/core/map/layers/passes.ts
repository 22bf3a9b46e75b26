import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { LINE_HEIGHT_EM, PASS_ANCHORS, PASS_SIZES } from '../labelSizes';
import { MAP_FONTS } from '../lettering';
import { mapPalette } from '../palette';
import {
  byZoom,
  fromPack,
  iconSize,
  inked,
  isOneOf,
  nameAloneUntil,
  nameOverHeight,
  type MapLook,
} from './parts';

/** Apart from its name, so that a pass is marked whatever lies near it. */
export function passMarkLayer(): SymbolLayerSpecification {
  return {
    id: 'pass-mark',
    type: 'symbol',
    ...fromPack('poi'),
    filter: isOneOf('type', 'pass'),
    layout: {
      'icon-image': 'pass',
      'icon-size': iconSize(...PASS_SIZES.markScale),
      'icon-padding': 0,
      'icon-allow-overlap': true,
    },
  };
}

/** From afar, a pass that no route crosses does without its height. */
export function passNameLayer(id: 'pass' | 'side-pass', look: MapLook): SymbolLayerSpecification {
  const palette = mapPalette(look.isDark);
  const isCrossed = id === 'pass';
  return {
    id,
    type: 'symbol',
    ...fromPack('poi'),
    filter: ['all', isOneOf('type', 'pass'), ['==', ['has', 'isMajor'], isCrossed]],
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-field': isCrossed ? nameOverHeight(look) : nameAloneUntil(9, nameOverHeight(look)),
      'text-font': [MAP_FONTS.bold],
      'text-size': byZoom(...PASS_SIZES.textDp),
      'text-variable-anchor': PASS_ANCHORS[id],
      'text-justify': 'auto',
      'text-radial-offset': byZoom(...PASS_SIZES.offsetEm),
      'text-line-height': LINE_HEIGHT_EM,
      'text-padding': 0,
    },
    paint: inked(palette.passText, palette),
  };
}
