// Peaks, landmarks and lesser names: there to be read, not tapped.
import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONTS } from '../lettering';
import { mapPalette } from '../palette';
import {
  byZoom,
  fromPack,
  iconSize,
  inked,
  isOneOf,
  markIcon,
  NAME,
  nameAloneUntil,
  nameOverHeight,
  type MapLook,
} from './parts';

export function lesserNameLayers(look: MapLook): LayerSpecification[] {
  const palette = mapPalette(look.isDark);
  const places = { type: 'symbol', ...fromPack('place') } as const;
  return [
    {
      id: 'locality',
      ...places,
      minzoom: 12.5,
      filter: isOneOf('kind', 'locality'),
      layout: {
        'text-field': NAME,
        'text-font': [MAP_FONTS.regular],
        'text-size': byZoom([12, 10.5], [16, 13]),
        'text-max-width': 7,
        'text-padding': 10,
      },
      paint: inked(palette.quietText, palette),
    },
    {
      id: 'landmark',
      type: 'symbol',
      ...fromPack('landmark'),
      filter: ['>=', ['zoom'], ['match', ['get', 'kind'], 'airport', 10, 'viewpoint', 13, 14]],
      layout: {
        'icon-image': markIcon(['get', 'kind'], look),
        'icon-size': iconSize([11, 0.85], [15, 1]),
        'text-field': ['step', ['zoom'], '', 14, NAME],
        'text-font': [MAP_FONTS.regular],
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
        'text-max-width': 8,
        'text-optional': true,
      },
      paint: inked(palette.quietText, palette),
    },
    {
      id: 'lake-name',
      ...places,
      filter: ['all', isOneOf('kind', 'lake', 'glacier'), ['>=', ['zoom'], ['get', 'rank']]],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': NAME,
        'text-font': [MAP_FONTS.italic],
        'text-size': byZoom([10, 11], [15, 14]),
        'text-max-width': 6,
      },
      paint: inked(palette.waterText, palette),
    },
  ];
}

export function peakLayer(look: MapLook): LayerSpecification {
  const palette = mapPalette(look.isDark);
  return {
    id: 'peak',
    type: 'symbol',
    ...fromPack('peak'),
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'icon-image': markIcon('peak', look),
      'icon-size': iconSize([7, 0.75], [12, 1]),
      'icon-padding': 0,
      'text-field': nameAloneUntil(9, [
        'case',
        ['has', 'name'],
        nameOverHeight(look),
        ['format', ['get', look.unit], { 'font-scale': 0.85 }],
      ]),
      'text-font': [MAP_FONTS.italic],
      'text-size': byZoom([7, 10], [13, 13]),
      'text-variable-anchor': ['top', 'bottom', 'left', 'right', 'bottom-right', 'top-right'],
      'text-radial-offset': 0.6,
      'text-line-height': 1.1,
      'text-padding': byZoom([8, 0], [9, 2]),
    },
    paint: inked(palette.peakText, palette),
  };
}
