import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { HeightUnit } from '../../format/figures';
import { MAP_FONTS } from '../lettering';
import type { MapPalette } from '../palette';
import type { CoverKind } from '../tileSchema';
import { byZoom, fromPack, inked, isOneOf, ROUND } from './parts';

export const TERRAIN_SOURCE = 'terrain';

export function tintLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'height-tint',
    type: 'color-relief',
    source: TERRAIN_SOURCE,
    paint: {
      // Sea level is blank paper, which is all that a pack without terrain holds.
      'color-relief-color': [
        'interpolate',
        ['linear'],
        ['elevation'],
        1,
        palette.paper,
        ...palette.heights.flat(),
      ],
    },
  };
}

/** Every fill beneath this must be translucent: on iOS an opaque one has been reported to hide it. */
export function shadingLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'relief',
    type: 'hillshade',
    source: TERRAIN_SOURCE,
    paint: {
      'hillshade-method': 'igor',
      'hillshade-illumination-anchor': 'map',
      'hillshade-illumination-direction': 315,
      'hillshade-shadow-color': palette.shadow,
      'hillshade-highlight-color': palette.sunlight,
      // Close in, the shading is magnified to a blur and the contours take over.
      'hillshade-exaggeration': byZoom([7, 0.45], [10, 0.55], [12, 0.45], [14, 0.28], [16, 0.15]),
    },
  };
}

function coverLayer(kind: CoverKind, palette: MapPalette): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    ...fromPack('cover'),
    filter: isOneOf('kind', kind),
    paint: { 'fill-color': palette[kind], 'fill-antialias': kind === 'water' },
  };
}

export function coverLayers(palette: MapPalette): LayerSpecification[] {
  const kinds = ['farm', 'grass', 'forest', 'rock', 'settlement', 'glacier'] as const;
  return kinds.map((kind) => coverLayer(kind, palette));
}

const faded = (opacity: number): Expression => ['*', opacity, ['coalesce', ['get', 'strength'], 1]];

export function contourLayers(palette: MapPalette): LayerSpecification[] {
  const contours = { type: 'line', ...fromPack('contour') } as const;
  const isTrusted: Expression = ['!', ['has', 'isDoubtful']];
  return [
    {
      id: 'contour-doubtful',
      ...contours,
      filter: ['has', 'isDoubtful'],
      paint: {
        'line-color': palette.contour,
        'line-width': byZoom([11, 0.55], [15, 1]),
        'line-opacity': 0.5,
        'line-dasharray': [4, 4],
      },
    },
    {
      id: 'contour-fine',
      ...contours,
      minzoom: 12,
      filter: ['all', isTrusted, ['<', ['get', 'step'], 200]],
      paint: {
        'line-color': palette.contour,
        'line-width': byZoom([12, 0.5], [15, 0.8]),
        'line-opacity': byZoom(
          [12, ['case', ['<', ['get', 'step'], 100], 0, faded(0.35)]],
          [13, faded(0.4)],
        ),
      },
    },
    {
      id: 'contour-index',
      ...contours,
      filter: ['all', isTrusted, ['>=', ['get', 'step'], 200]],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.contour,
        'line-width': byZoom([11, ['match', ['get', 'step'], 1000, 0.9, 0.55]], [14, 1.2]),
        'line-opacity': byZoom([10, faded(0.3)], [13, faded(0.6)]),
      },
    },
  ];
}

export function waterLayers(palette: MapPalette): LayerSpecification[] {
  const streams = { type: 'line', ...fromPack('waterway') } as const;
  const streamPaint = {
    'line-color': palette.river,
    'line-width': byZoom([10, 0.4], [13, 1], [16, 2]),
  };
  return [
    {
      id: 'stream',
      ...streams,
      filter: ['all', isOneOf('kind', 'stream'), ['!', ['has', 'isSeasonal']]],
      paint: streamPaint,
    },
    {
      id: 'seasonal-stream',
      ...streams,
      filter: ['all', isOneOf('kind', 'stream'), ['has', 'isSeasonal']],
      paint: { ...streamPaint, 'line-dasharray': [5, 2.5] },
    },
    {
      id: 'river',
      ...streams,
      filter: isOneOf('kind', 'river'),
      layout: ROUND,
      paint: { 'line-color': palette.river, 'line-width': byZoom([7, 0.5], [12, 1.8], [16, 4.5]) },
    },
    coverLayer('water', palette),
    {
      id: 'shore',
      type: 'line',
      ...fromPack('cover'),
      minzoom: 10,
      filter: isOneOf('kind', 'water', 'glacier'),
      paint: {
        'line-color': ['match', ['get', 'kind'], 'water', palette.river, palette.glacierEdge],
        'line-width': byZoom([10, 0.4], [14, 0.9]),
      },
    },
  ];
}

/** Lettering that runs along a line. */
export function lineLabelLayers(palette: MapPalette, unit: HeightUnit): LayerSpecification[] {
  return [
    {
      id: 'contour-label',
      type: 'symbol',
      ...fromPack('contour'),
      minzoom: 11,
      filter: ['has', unit],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 280,
        'text-field': ['get', unit],
        'text-font': [MAP_FONTS.italic],
        'text-size': byZoom([11, 9.5], [15, 11.5]),
        'text-max-angle': 30,
        'text-padding': 14,
      },
      paint: { ...inked(palette.contourText, palette), 'text-halo-width': 1 },
    },
    {
      id: 'waterway-label',
      type: 'symbol',
      ...fromPack('waterway'),
      minzoom: 10,
      filter: ['has', 'name'],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.italic],
        'text-size': byZoom([10, 10.5], [15, 13]),
        'text-letter-spacing': 0.05,
        'text-max-angle': 35,
      },
      paint: inked(palette.waterText, palette),
    },
  ];
}
