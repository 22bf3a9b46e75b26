import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { frameFor, type Frame, type FrameSize } from '@core/profile/plot';
import type { Profile } from '@core/profile/profile';
import { useHeightUnit } from '@state/settings';
import { useTrekTheme } from '@ui/theme';
import { CARD_INSET } from '../cardInset';

/** Larger axis text would leave no room for the chart. The readout above it grows in full. */
const LARGEST_SCALE = 1.3;

export type SizedFrame = Frame & FrameSize;

/** Axes for a chart that fills a card's width. `profiles` must keep its identity. */
export function useChartFrame(profiles: readonly Profile[]): {
  frame: SizedFrame;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const unit = useHeightUnit();
  const scale = Math.min(useTrekTheme().textScale, LARGEST_SCALE);
  // The first guess is right on a phone, so the chart is there in the screen's first frame.
  const [width, setWidth] = useState(useWindowDimensions().width - CARD_INSET);
  const frame = useMemo(() => {
    const size = { width, height: Math.round(220 * scale), fontSize: 12 * scale, unit };
    return { ...size, ...frameFor(profiles, size) };
  }, [profiles, width, scale, unit]);
  return {
    frame,
    // A browser reports no width for a screen that is behind another.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}
