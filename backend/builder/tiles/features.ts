import type { Geometry } from 'geojson';
import { heightText } from '@core/format/figures';
import type { HeightLabels, TileLayerName, TileLayers } from '@core/map/tileSchema';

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
