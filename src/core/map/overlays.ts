import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { badgeDotLayer, badgeLayer, badgeNameLayer, stationRoomLayer } from './layers/badges';
import {
  highlightLayers,
  roadMarkLayer,
  trackLayers,
  trailLayers,
  trailRoomLayer,
} from './layers/lines';
import { lesserNameLayers, peakLayer } from './layers/names';
import type { MapLook } from './layers/parts';
import { passMarkLayer, passNameLayer } from './layers/passes';
import { stopMarkLayer, stopNameLayers, villageLayers } from './layers/villages';
import { mapPalette, type MapPalette } from './palette';

/** The GeoJSON sources that the map screen feeds. */
export const OVERLAY_SOURCES = {
  /** Lines. */
  highlight: 'highlight',
  /** Lines. */
  tracks: 'tracks',
  /** A polygon. */
  accuracy: 'accuracy',
  /** A point with `isStale`. */
  position: 'position',
  /** A point. */
  selected: 'selected',
} as const;

export interface OverlayOptions extends MapLook {
  shown: Record<'trail' | 'teahouses' | 'water' | 'passes', boolean>;
}

function toggled(isShown: boolean, ...layers: LayerSpecification[]): LayerSpecification[] {
  const visibility = isShown ? 'visible' : 'none';
  return layers.map(
    (layer) => ({ ...layer, layout: { ...layer.layout, visibility } }) as LayerSpecification,
  );
}

function accuracyLayers({ position }: MapPalette): LayerSpecification[] {
  const source = OVERLAY_SOURCES.accuracy;
  return [
    {
      id: 'accuracy',
      type: 'fill',
      source,
      paint: { 'fill-color': position, 'fill-opacity': 0.15 },
    },
    {
      id: 'accuracy-edge',
      type: 'line',
      source,
      paint: { 'line-color': position, 'line-opacity': 0.6 },
    },
  ];
}

function selectedLayer(palette: MapPalette): LayerSpecification {
  return {
    id: 'selected',
    type: 'circle',
    source: OVERLAY_SOURCES.selected,
    paint: {
      'circle-radius': 17,
      'circle-color': palette.highlight,
      'circle-opacity': 0.7,
      'circle-stroke-color': palette.text,
      'circle-stroke-width': 2,
    },
  };
}

function positionLayers({ position, stalePosition }: MapPalette): LayerSpecification[] {
  const dot = { type: 'circle', source: OVERLAY_SOURCES.position } as const;
  return [
    {
      id: 'position-shadow',
      ...dot,
      paint: { 'circle-radius': 15, 'circle-color': 'rgba(0, 0, 0, 0.5)', 'circle-blur': 0.6 },
    },
    {
      id: 'position',
      ...dot,
      paint: {
        'circle-radius': 7.5,
        'circle-color': ['case', ['==', ['get', 'isStale'], true], stalePosition, position],
        'circle-stroke-color': '#FFFFFF',
        'circle-stroke-width': 3,
      },
    },
  ];
}

/**
 * The layers above `baseStyle`, in drawing order. Where labels collide, the later layer wins.
 * `shown` changes nothing but visibility.
 */
export function overlayLayers({ shown, ...look }: OverlayOptions): LayerSpecification[] {
  const palette = mapPalette(look.isDark);
  return [
    ...accuracyLayers(palette),
    ...toggled(shown.trail, trailRoomLayer(), ...trailLayers(palette)),
    ...highlightLayers(OVERLAY_SOURCES.highlight, palette),
    ...toggled(shown.trail, roadMarkLayer(palette)),
    ...trackLayers(OVERLAY_SOURCES.tracks, palette),
    selectedLayer(palette),
    ...toggled(shown.teahouses, badgeDotLayer('teahouse')),
    badgeDotLayer('service'),
    ...toggled(shown.water, badgeDotLayer('water-point')),
    ...lesserNameLayers(look),
    ...toggled(shown.water, badgeNameLayer('water-point', look)),
    ...toggled(shown.teahouses, badgeNameLayer('teahouse', look)),
    badgeNameLayer('service', look),
    ...toggled(shown.teahouses, badgeLayer('teahouse')),
    badgeLayer('service'),
    ...toggled(shown.water, badgeLayer('water-point'), stationRoomLayer()),
    ...villageLayers(look),
    peakLayer(look),
    ...stopNameLayers(look),
    ...toggled(shown.passes, passNameLayer('side-pass', look), passNameLayer('pass', look)),
    stopMarkLayer(look),
    ...toggled(shown.water, badgeLayer('station')),
    ...toggled(shown.passes, passMarkLayer()),
    ...positionLayers(palette),
  ];
}

/** Their features carry the `id` of a POI. */
export const TAPPABLE_LAYER_IDS: string[] = overlayLayers({
  isDark: false,
  unit: 'm',
  shown: { trail: true, teahouses: true, water: true, passes: true },
})
  .filter((layer) => 'source-layer' in layer && layer['source-layer'] === 'poi')
  .map(({ id }) => id);
