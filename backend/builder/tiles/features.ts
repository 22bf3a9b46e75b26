import { FEET_PER_METRE, heightText, type HeightUnit } from '@core/format/figures';
import { drawableName } from '@core/map/lettering';
import type { HeightLabels, TileLayerName, TileLayers } from '@core/map/tileSchema';
import { namesOf } from '../pois/names';
import type { Tags } from '../sources/model';
import type { Shape } from './shapes';

/** At the Himalaya's latitude; elsewhere it is near enough for choosing zooms. */
const METRES_PER_PIXEL_AT_ZOOM_0 = 69_000;

export interface MapFeature<Layer extends TileLayerName = TileLayerName> {
  /** The first zoom whose tiles hold it. The deepest tiles hold everything. */
  minZoom: number;
  shape: Shape;
  properties: TileLayers[Layer];
  /** Properties that only one zoom's tiles hold. For points. */
  addedAtZoom?: Record<number, Partial<TileLayers[Layer]>>;
}

export type MapFeatures = { [Layer in TileLayerName]?: MapFeature<Layer>[] };

/** A height read from the terrain is rounded and marked, so that it is not taken for a surveyed one. */
export function heightLabels(metres: number, isEstimated = false): HeightLabels {
  if (!isEstimated) return { m: heightText(metres, 'm'), ft: heightText(metres, 'ft') };
  const about = (unit: HeightUnit, stepM: number): string =>
    `c.\u00a0${heightText(Math.round(metres / stepM) * stepM, unit)}`;
  return { m: about('m', 10), ft: about('ft', 50 / FEET_PER_METRE) };
}

/** Rounding to this moves a label by 15 m at most, less than the terrain errs on a mountainside. */
const CONTOUR_LABEL_STEP_M = 100 / FEET_PER_METRE;

/** Contours lie at round metres. In feet they are labelled to the nearest hundred. */
export function contourLabels(metres: number): HeightLabels {
  const rounded = Math.round(metres / CONTOUR_LABEL_STEP_M) * CONTOUR_LABEL_STEP_M;
  return { m: heightText(metres, 'm'), ft: heightText(rounded, 'ft') };
}

export const labelOf = (tags: Tags): string | undefined => drawableName(namesOf(tags).name);

/** The zoom at which `metres` on the ground take up `pixels` on the screen. */
export const zoomToSpan = (metres: number, pixels: number): number =>
  Math.log2((pixels * METRES_PER_PIXEL_AT_ZOOM_0) / metres);
