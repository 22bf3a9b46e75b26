// Routes, the highlighted line and imported tracks.
import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { BLANK_ICON } from '../icons';
import type { MapPalette } from '../palette';
import { byZoom, fromPack, iconSize, isOneOf, ROUND } from './parts';

const trailWidth = (extra: number): Expression =>
  byZoom([7, 1.5 + extra * 0.6], [11, 2.7 + extra * 0.85], [14, 4 + extra], [17, 7 + extra]);

function stroke(
  id: string,
  from: { source: string },
  color: string,
  extra: number,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...from,
    layout: ROUND,
    paint: { 'line-color': color, 'line-width': trailWidth(extra) },
  };
}

export function trailLayers(palette: MapPalette): LayerSpecification[] {
  const routes = { ...fromPack('route'), filter: isOneOf('kind', 'whole') };
  return [
    stroke('trail-edge', routes, palette.routeEdge, 1.8),
    stroke('trail', routes, palette.route, 0),
  ];
}

/** Keeps the labels of contours and rivers, which a route would be drawn across, off the routes. */
export function trailRoomLayer(): LayerSpecification {
  return {
    id: 'trail-room',
    type: 'symbol',
    ...fromPack('route'),
    minzoom: 11,
    filter: isOneOf('kind', 'whole'),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 14,
      'icon-image': BLANK_ICON,
      'icon-size': iconSize([11, 0.15], [17, 0.3]),
      'icon-padding': 0,
      'icon-allow-overlap': true,
    },
  };
}

/** Where a route follows a jeep road it is a double line, as the road itself is. */
export function roadMarkLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'trail-on-road',
    type: 'line',
    ...fromPack('route'),
    minzoom: 10.5,
    filter: isOneOf('kind', 'road'),
    layout: ROUND,
    paint: {
      'line-color': palette.routeCore,
      'line-width': byZoom([10.5, 0.7], [14, 1.4], [17, 2.6]),
    },
  };
}

export function highlightLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    stroke('highlight-glow', { source }, palette.highlight, 11),
    stroke('highlight-edge', { source }, palette.routeEdge, 4.5),
    stroke('highlight', { source }, palette.route, 2),
  ];
}

export function trackLayers(source: string, palette: MapPalette): LayerSpecification[] {
  return [
    stroke('gpx-edge', { source }, palette.halo, 2.2),
    stroke('gpx', { source }, palette.track, 0),
  ];
}
