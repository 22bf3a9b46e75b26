import type { MapCamera } from '@core/mapView/camera';
import { createRemembered } from './remembered';

export const useMapLayers = createRemembered('map-layers', {
  trail: true,
  teahouses: true,
  water: true,
  passes: true,
});

interface MapView {
  /** Null until the map has first been shown. */
  camera: MapCamera | null;
  isKeepingCentred: boolean;
  /** The camera shows the followed route's stage, and so moves on with each day. */
  isFramingStage: boolean;
}

export const useMapView = createRemembered<MapView>('map-view', {
  camera: null,
  isKeepingCentred: false,
  isFramingStage: false,
});
