import type { Geometry } from 'geojson';
import { heightText } from '@core/format/figures';
import { drawableName } from '@core/map/lettering';
import type { HeightLabels, TileLayerName, TileLayers } from '@core/map/tileSchema';
import { namesOf } from '../pois/names';
import type { Tags } from '../sources/model';

/** At the Himalaya's latitude; elsewhere it is near enough for choosing zooms. */
const METRES_PER_PIXEL_AT_ZOOM_0 = 69_000;

export interface MapFeature<Layer extends TileLayerName = TileLayerName> {
  /** The first zoom whose tiles hold it. The deepest tiles hold everything. */
  minZoom: number;
  geometry: Geometry;
  properties: TileLayers[Layer];
}

export type MapFeatures = { [Layer in TileLayerName]?: MapFeature<Layer>[] };

export function heightLabels(metres: number): HeightLabels {
  return { m: heightText(metres, 'm'), ft: heightText(metres, 'ft') };
}

export const labelOf = (tags: Tags): string | undefined => drawableName(namesOf(tags).name);

/** The zoom at which `metres` on the ground take up `pixels` on the screen. */
export const zoomToSpan = (metres: number, pixels: number): number =>
  Math.log2((pixels * METRES_PER_PIXEL_AT_ZOOM_0) / metres);
