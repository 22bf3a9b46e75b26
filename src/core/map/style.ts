import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Extent } from '../geo/coordinates';
import {
  contourLayers,
  coverLayers,
  lineLabelLayers,
  shadingLayer,
  TERRAIN_SOURCE,
  tintLayer,
  waterLayers,
} from './layers/ground';
import { MARGIN_SOURCE, marginAround, marginLayers } from './layers/margin';
import { PACK_SOURCE, type MapLook } from './layers/parts';
import { wayLayers } from './layers/ways';
import { mapPalette } from './palette';
import { TERRAIN_ENCODING, TERRAIN_TILE_PIXELS, TILE_ZOOMS } from './tileSchema';

/** The zooms that the style is drawn for. */
export const MAP_ZOOMS = { min: TILE_ZOOMS.min + 0.5, max: 17 } as const;

interface BaseStyleOptions extends MapLook {
  bounds: Extent;
  /** `pmtiles://` addresses of the pack's two archives. */
  mapUrl: string;
  terrainUrl: string;
  /** With `{fontstack}` and `{range}` in it. */
  glyphsUrl: string;
}

/** The sources, and every layer beneath those of `overlayLayers`. */
export function baseStyle(options: BaseStyleOptions): StyleSpecification {
  const palette = mapPalette(options.isDark);
  return {
    version: 8,
    glyphs: options.glyphsUrl,
    sources: {
      [PACK_SOURCE]: { type: 'vector', url: options.mapUrl },
      [TERRAIN_SOURCE]: {
        type: 'raster-dem',
        url: options.terrainUrl,
        encoding: TERRAIN_ENCODING,
        tileSize: TERRAIN_TILE_PIXELS,
      },
      [MARGIN_SOURCE]: marginAround(options.bounds),
    },
    layers: [
      { id: 'paper', type: 'background', paint: { 'background-color': palette.paper } },
      tintLayer(palette),
      ...coverLayers(palette),
      shadingLayer(palette),
      ...contourLayers(palette),
      ...waterLayers(palette),
      ...wayLayers(palette),
      ...lineLabelLayers(palette, options.unit),
      ...marginLayers(palette),
    ],
  };
}
