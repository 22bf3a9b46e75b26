// Routes, the highlighted line and imported tracks.
import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapPalette } from '../palette';
import { byZoom, fromPack, ROUND } from './parts';

const trailWidth = (extra: number): Expression =>
  byZoom([7, 1.5 + extra * 0.6], [11, 2.4 + extra * 0.85], [14, 3.4 + extra], [17, 6 + extra]);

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
  return [
    stroke('trail-edge', fromPack('route'), palette.routeEdge, 2),
    stroke('trail', fromPack('route'), palette.route, 0),
  ];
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
