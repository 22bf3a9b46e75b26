import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { themeTextScale } from '@data/themeTextScale';
import { createTheme, type TrekTheme } from '@ui/theme';

export function useAppTheme(): TrekTheme {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => createTheme(isDark, { bySystem: fontScale, byTheme: themeTextScale() }),
    [isDark, fontScale],
  );
}
