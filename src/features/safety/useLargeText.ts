import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { useTrekTheme } from '@ui/theme';

const ENLARGEMENT = 1.18;

/** Body text for someone who is ill, or reading by a head torch. */
export function useLargeText(): TextStyle {
  const { colors, fonts } = useTrekTheme();
  return useMemo(
    () => ({
      color: colors.onSurface,
      fontFamily: fonts.bodyLarge.fontFamily,
      fontSize: Math.round(fonts.bodyLarge.fontSize * ENLARGEMENT),
      lineHeight: Math.round(fonts.bodyLarge.lineHeight * 1.1),
    }),
    [colors, fonts],
  );
}
