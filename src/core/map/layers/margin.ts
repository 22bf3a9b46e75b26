// Tiles reach past the region with nothing true in them, so blank paper covers that.
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Geometry } from 'geojson';
import type { Extent } from '../../geo/coordinates';
import { MAP_FONTS } from '../lettering';
import type { MapPalette } from '../palette';

export const MARGIN_SOURCE = 'margin';

const MARGIN_DEGREES = 5;

export function marginAround([west, south, east, north]: Extent): GeoJSONSourceSpecification {
  const ring = (by: number): number[][] => [
    [west - by, south - by],
    [east + by, south - by],
    [east + by, north + by],
    [west - by, north + by],
    [west - by, south - by],
  ];
  const geometries: Geometry[] = [
    { type: 'Polygon', coordinates: [ring(MARGIN_DEGREES), ring(0).reverse()] },
    { type: 'Point', coordinates: [(west + east) / 2, south] },
  ];
  const features = geometries.map((geometry): Feature => ({
    type: 'Feature',
    properties: {},
    geometry,
  }));
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function marginLayers(palette: MapPalette): LayerSpecification[] {
  const source = MARGIN_SOURCE;
  return [
    { id: 'margin', type: 'fill', source, paint: { 'fill-color': palette.paper } },
    { id: 'neatline', type: 'line', source, paint: { 'line-color': palette.neatline } },
    // On a tall phone the first view is half margin, which would otherwise look like missing tiles.
    {
      id: 'margin-note',
      type: 'symbol',
      source,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: {
        'text-field': 'The saved map ends here.',
        'text-font': [MAP_FONTS.italic],
        'text-size': 13,
        'text-max-width': 15,
        'text-anchor': 'top',
        'text-offset': [0, 1],
      },
      paint: { 'text-color': palette.quietText },
    },
  ];
}
