import type { FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { MapCamera } from '@core/mapView/camera';
import type { ShapeName, ShownLayers, StyleSetup } from '@core/mapView/wholeStyle';

export const MOVE_MS = 500;

export interface CanvasHandle {
  moveTo(camera: MapCamera): void;
}

/** loaded: the camera can be moved. drawn: the first full picture is on the screen. */
export type CanvasPhase = 'loading' | 'loaded' | 'drawn' | 'failed';

/** Read once. To change any of it, mount a new canvas. */
export interface CanvasSetup extends StyleSetup {
  camera: MapCamera;
}

/** What the phone's and the browser's map views both take. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  setup: CanvasSetup;
  shown: ShownLayers;
  shapes: Record<ShapeName, FeatureCollection>;
  onPhase: (phase: CanvasPhase) => void;
  onGesture: () => void;
  onMove: (camera: MapCamera) => void;
  onSettle: (camera: MapCamera) => void;
  onTap: (poiIds: string[]) => void;
}
