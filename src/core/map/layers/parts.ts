// The pieces that the layers are written in.
import type {
  ExpressionSpecification as Expression,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { HeightUnit } from '../../format/figures';
import { ICON_OVERSAMPLING } from '../icons';
import type { MapPalette } from '../palette';
import type { TileLayerName } from '../tileSchema';

export const PACK_SOURCE = 'pack';

export interface MapLook {
  isDark: boolean;
  unit: HeightUnit;
  /** How much larger than normal the user has asked text to be. */
  textScale?: number;
}

export const NAME: Expression = ['get', 'name'];

export const fromPack = (layer: TileLayerName): { source: string; 'source-layer': string } => ({
  source: PACK_SOURCE,
  'source-layer': layer,
});

/** Pairs of a zoom and the value there. */
export const byZoom = (...stops: [number, number | Expression][]): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops.flat(),
];

export const iconSize = (...stops: [zoom: number, scale: number][]): Expression =>
  byZoom(...stops.map(([zoom, scale]): [number, number] => [zoom, scale / ICON_OVERSAMPLING]));

export const isOneOf = (property: string, ...values: string[]): Expression => [
  'match',
  ['get', property],
  values,
  true,
  false,
];

export const ROUND: LineLayerSpecification['layout'] = {
  'line-cap': 'round',
  'line-join': 'round',
};

export const inked = (color: string, palette: MapPalette): SymbolLayerSpecification['paint'] => ({
  'text-color': color,
  'text-halo-color': palette.halo,
  'text-halo-width': 1.5,
  'text-halo-blur': 0.3,
});

export const markIcon = (name: string | Expression, { isDark }: MapLook): Expression => [
  'concat',
  name,
  isDark ? '-night' : '-day',
];

export const nameOverHeight = ({ unit }: MapLook): Expression => [
  'format',
  NAME,
  {},
  ['case', ['has', unit], ['concat', '\n', ['get', unit]], ''],
  { 'font-scale': 0.85 },
];

/** From afar there is room only for the name. */
export const nameAloneUntil = (zoom: number, label: Expression): Expression => [
  'step',
  ['zoom'],
  ['format', NAME, {}],
  zoom,
  label,
];
