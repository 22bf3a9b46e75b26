// Overnight stops and other villages.
import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  LABEL_ANCHORS,
  LINE_HEIGHT_EM,
  NEAR_OFFSET_EM,
  NEAR_ZOOM,
  STOP_SIZES,
} from '../labelSizes';
import { MAP_FONTS } from '../lettering';
import { mapPalette } from '../palette';
import {
  byZoom,
  fromPack,
  iconSize,
  inked,
  isOneOf,
  markIcon,
  nameAloneUntil,
  nameOverHeight,
  type MapLook,
} from './parts';

type Layout = NonNullable<SymbolLayerSpecification['layout']>;

/** From here the stops lie far enough apart for the builder's arrangement of their names. */
const ARRANGED_ZOOM = 7.7;

const IS_STOP: Expression = ['has', 'isMajor'];
const IS_NO_STOP: Expression = ['!', IS_STOP];

function villages(id: string, which: Expression, layout: Layout): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    ...fromPack('poi'),
    filter: ['all', isOneOf('type', 'village'), which],
    layout: { 'symbol-sort-key': ['get', 'rank'], ...layout },
  };
}

/** Apart from its name, so that a stop is marked however many crowd around it. */
export function stopMarkLayer(look: MapLook): SymbolLayerSpecification {
  return villages('stop-mark', IS_STOP, {
    'icon-image': markIcon('village', look),
    'icon-size': iconSize(...STOP_SIZES.markScale),
    'icon-padding': 0,
    'icon-allow-overlap': true,
  });
}

export function stopNameLayers(look: MapLook): SymbolLayerSpecification[] {
  const palette = mapPalette(look.isDark);
  const paint = inked(palette.text, palette);
  const lettering: Layout = {
    'text-field': nameAloneUntil(11, nameOverHeight(look)),
    'text-font': [MAP_FONTS.bold],
    'text-size': byZoom(...STOP_SIZES.textDp),
    'text-justify': 'auto',
    'text-max-width': 7,
    'text-line-height': LINE_HEIGHT_EM,
    'text-padding': 0,
  };
  const offset = byZoom(...STOP_SIZES.offsetEm);
  const onAnySide = {
    ...lettering,
    'text-variable-anchor': LABEL_ANCHORS,
    'text-radial-offset': offset,
  };
  // The arrangement holds only for lettering of the usual size. Its layers stay in the style all the
  // same, since a tap asks for them by name.
  const arrangedFrom = (look.textScale ?? 1) > 1 ? NEAR_ZOOM : ARRANGED_ZOOM;
  const isArranged: Expression = ['has', 'farAnchor'];
  const arranged = [
    villages('stop-unarranged', ['all', IS_STOP, ['!', isArranged]], onAnySide),
    villages('stop-arranged', isArranged, {
      ...lettering,
      'text-field': ['get', 'farName'],
      'text-max-width': 20,
      'text-anchor': ['get', 'farAnchor'],
      'text-radial-offset': offset,
    }),
  ].map((layer) => ({ ...layer, minzoom: arrangedFrom, maxzoom: NEAR_ZOOM, paint }));
  const near = villages('stop', IS_STOP, {
    ...lettering,
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': NEAR_OFFSET_EM,
  });
  return [
    { ...villages('stop-far', IS_STOP, onAnySide), maxzoom: arrangedFrom, paint },
    ...arranged,
    { ...near, minzoom: NEAR_ZOOM, paint },
  ];
}

/** Each shows only where both its mark and its name have room. */
export function villageLayers(look: MapLook): SymbolLayerSpecification[] {
  const palette = mapPalette(look.isDark);
  const paint = inked(palette.text, palette);
  const layout: Layout = {
    'icon-image': markIcon('village', look),
    'icon-size': iconSize([8, 0.45], [10, 0.55], [13, 0.8]),
    'icon-padding': 0,
    'text-field': nameAloneUntil(13, nameOverHeight(look)),
    'text-font': [MAP_FONTS.regular],
    'text-size': byZoom([8, 10], [10, 11], [15, 14]),
    'text-justify': 'auto',
    'text-max-width': 7,
    'text-line-height': 1.1,
    'text-padding': 5,
  };
  const far = villages('village-far', IS_NO_STOP, {
    ...layout,
    'text-variable-anchor': LABEL_ANCHORS,
    'text-radial-offset': byZoom([9, 0.6], [10, 0.8]),
  });
  const near = villages('village', IS_NO_STOP, {
    ...layout,
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': 0.9,
  });
  return [
    { ...far, maxzoom: NEAR_ZOOM, paint },
    { ...near, minzoom: NEAR_ZOOM, paint },
  ];
}
