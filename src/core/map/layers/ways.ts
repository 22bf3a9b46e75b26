import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../palette';
import { byZoom, fromPack, isOneOf, ROUND } from './parts';

const WAYS = { type: 'line', ...fromPack('way') } as const;

const byKind = (highway: number, road: number, rest: number): Expression => [
  'match',
  ['get', 'kind'],
  ['highway', 'runway'],
  highway,
  'road',
  road,
  rest,
];

/** The width of a road with `edge` added to it, once there is room for an edge. */
const roadWidth = (edge: number): Expression =>
  byZoom(
    [7, 0.5 + edge / 4],
    [10, byKind(1.4 + edge * 0.7, 0.7 + edge * 0.4, 0.4)],
    [13, byKind(3 + edge, 2.2 + edge, 1.3 + edge)],
    [17, byKind(10 + edge, 8 + edge, 5 + edge)],
  );

/** Whatever a jeep can use is a pale band between two edges; a footpath is one dashed line. */
export function wayLayers(palette: MapPalette): LayerSpecification[] {
  const roads = isOneOf('kind', 'highway', 'road', 'street', 'runway');
  const edge = {
    'line-color': palette.roadEdge,
    'line-width': roadWidth(1.4),
    'line-opacity': byZoom([8, 0.4], [11, 0.55], [13, 0.9]),
  };
  return [
    {
      id: 'building',
      type: 'fill',
      ...fromPack('building'),
      minzoom: 13,
      paint: { 'fill-color': palette.building, 'fill-opacity': byZoom([13, 0.35], [15, 0.75]) },
    },
    {
      id: 'track-edge',
      ...WAYS,
      minzoom: 12,
      filter: isOneOf('kind', 'track'),
      paint: { ...edge, 'line-dasharray': [2, 1] },
    },
    { id: 'road-edge', ...WAYS, filter: roads, layout: { 'line-join': 'round' }, paint: edge },
    {
      id: 'road',
      ...WAYS,
      filter: ['!', isOneOf('kind', 'path')],
      layout: ROUND,
      paint: {
        'line-color': ['match', ['get', 'kind'], 'highway', palette.highway, palette.road],
        'line-width': roadWidth(0),
      },
    },
    {
      id: 'path',
      ...WAYS,
      filter: isOneOf('kind', 'path'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.path,
        'line-width': byZoom([11, 0.7], [13, 1.2], [17, 2.2]),
        'line-opacity': byZoom([11, 0.55], [13, 0.9]),
        'line-dasharray': [3, 1.6],
      },
    },
    {
      id: 'bridge',
      ...WAYS,
      minzoom: 12.5,
      filter: ['has', 'isBridge'],
      paint: {
        'line-color': palette.bridge,
        'line-width': byZoom([13, 1.2], [17, 2]),
        'line-gap-width': byZoom([13, 6.5], [17, 11]),
      },
    },
  ];
}
