import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { create } from 'zustand';
import type { Extent } from '@core/geo/coordinates';
import { cameraFor, type MapAim, type MapCamera, type MapWindow } from '@core/mapView/camera';
import { useMapView } from '@state/mapView';
import type { CanvasHandle } from './canvas/canvasProps';

/** Changes with every frame of a move, so only the scale bar and the north button listen. */
export const useMovingCamera = create<{ camera: MapCamera | null }>(() => ({ camera: null }));

interface CameraDriver {
  canvas: RefObject<CanvasHandle | null>;
  onMove: (camera: MapCamera) => void;
  onSettle: (camera: MapCamera) => void;
  turnNorth: () => void;
}

const onMove = (camera: MapCamera): void => useMovingCamera.setState({ camera });

function rest(camera: MapCamera): void {
  onMove(camera);
  useMapView.setState({ camera });
}

/** Keeps the aim in view as it moves and as cards come and go, and remembers where the map rests. */
export function useCameraDriver(
  aim: MapAim | null,
  window: MapWindow,
  region: Extent,
  firstCamera: MapCamera,
): CameraDriver {
  const canvas = useRef<CanvasHandle>(null);
  // A fix that arrives during a move must not freeze the zoom or the bearing halfway.
  const destination = useRef<MapCamera>(null);

  const heading = (): MapCamera =>
    destination.current ?? useMovingCamera.getState().camera ?? firstCamera;

  function moveTo(camera: MapCamera | null): void {
    if (!camera) return;
    canvas.current?.moveTo(camera);
    destination.current = camera;
  }

  const pursue = useEffectEvent(() => {
    if (aim) moveTo(cameraFor(aim, heading(), window, region));
    else destination.current = null;
  });
  useEffect(() => pursue(), [aim, window]);

  useEffect(() => rest(firstCamera), [firstCamera]);

  return {
    canvas,
    onMove,
    onSettle(camera) {
      destination.current = null;
      rest(camera);
    },
    turnNorth() {
      const upright = { ...heading(), bearing: 0 };
      moveTo((aim && cameraFor(aim, upright, window, region)) ?? upright);
    },
  };
}
