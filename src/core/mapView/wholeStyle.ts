import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Extent } from '../geo/coordinates';
import type { MapLook } from '../map/layers/parts';
import { OVERLAY_SOURCES, overlayLayers, type OverlayOptions } from '../map/overlays';
import { baseStyle } from '../map/style';
import { withTextScale } from '../map/textScale';
import { NO_SHAPES } from './shapes';

export type ShownLayers = OverlayOptions['shown'];
export type ShapeName = keyof typeof OVERLAY_SOURCES;

export const SHAPE_NAMES = Object.keys(OVERLAY_SOURCES) as ShapeName[];

export interface StyleSetup extends MapLook {
  archives: { map: string; terrain: string };
  region: Extent;
}

/**
 * One style with every layer in it, so that MapLibre's own parser reads them all on each platform.
 * After it has loaded, only shapes and visibility change.
 */
export function wholeStyle(
  { isDark, unit, archives, region, textScale = 1 }: StyleSetup,
  shown: ShownLayers,
  glyphsUrl: string,
): StyleSpecification {
  const mapUrl = `pmtiles://${archives.map}`;
  const terrainUrl = `pmtiles://${archives.terrain}`;
  const base = baseStyle({ isDark, unit, bounds: region, mapUrl, terrainUrl, glyphsUrl });
  const empty = { type: 'geojson', data: NO_SHAPES } as const;
  const shapeSources = SHAPE_NAMES.map((name) => [OVERLAY_SOURCES[name], empty]);
  return {
    ...base,
    sources: { ...base.sources, ...Object.fromEntries(shapeSources) },
    layers: [...base.layers, ...overlayLayers({ isDark, unit, textScale, shown })].map((layer) =>
      withTextScale(layer, textScale),
    ),
  };
}

interface LayerSwitch {
  id: string;
  type: LayerSpecification['type'];
  visibility: 'visible' | 'none';
}

/** The layers that a toggle governs. */
export function layerSwitches({ isDark, unit }: MapLook, shown: ShownLayers): LayerSwitch[] {
  return overlayLayers({ isDark, unit, shown }).flatMap(({ id, type, layout }) =>
    typeof layout?.visibility === 'string' ? { id, type, visibility: layout.visibility } : [],
  );
}
