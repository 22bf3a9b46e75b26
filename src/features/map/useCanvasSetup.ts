import { useState } from 'react';
import { extentOf, type Extent } from '@core/geo/coordinates';
import { confined, framing, type MapWindow } from '@core/mapView/camera';
import { useMapView } from '@state/mapView';
import { useInstalledPack, type InstalledPack } from '@state/pack/installed';
import { useHeightUnit } from '@state/settings';
import { useTrekTheme } from '@ui/theme';
import type { CanvasPhase, CanvasSetup } from './canvas/canvasProps';

interface CanvasLife {
  /** Changes when a new canvas must take the old one's place. */
  key: string;
  setup: CanvasSetup;
  phase: CanvasPhase;
}

interface CanvasControl extends CanvasLife {
  /** Whether any canvas has yet been drawn, or has failed. */
  hasSettled: boolean;
  onPhase: (phase: CanvasPhase) => void;
  retry: () => void;
}

function routesExtent(): Extent | null {
  const points = useInstalledPack.getState().content?.routes.flatMap(({ geometry }) => geometry);
  return points?.length ? extentOf(points) : null;
}

/**
 * A new pack, theme, unit or text size needs a new style, and so a new canvas, which opens where
 * the old was.
 */
export function useCanvasSetup(
  { archives, region: { bounds } }: InstalledPack,
  window: MapWindow,
): CanvasControl {
  const { dark: isDark, textScale } = useTrekTheme();
  const unit = useHeightUnit();
  const [attempt, setAttempt] = useState(0);
  const key = [archives.map, isDark, unit, textScale, attempt].join();

  function begin(): CanvasLife {
    const camera = confined(
      useMapView.getState().camera ?? framing(routesExtent() ?? bounds, window),
      bounds,
    );
    return {
      key,
      setup: { archives, region: bounds, isDark, unit, textScale, camera },
      phase: 'loading',
    };
  }

  const [hasSettled, setSettled] = useState(false);
  const [life, setLife] = useState(begin);
  if (life.key !== key) setLife(begin());
  return {
    ...life,
    hasSettled,
    onPhase(phase) {
      setLife((now) => (now.key === life.key ? { ...now, phase } : now));
      if (phase === 'drawn' || phase === 'failed') setSettled(true);
    },
    retry: () => setAttempt(attempt + 1),
  };
}
