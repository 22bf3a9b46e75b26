import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { rememberedValuesLoaded } from '@state/remembered';
import { startUp } from '@state/startup';
import { FONT_FAMILIES } from '@ui/theme';

const FONTS = {
  [FONT_FAMILIES.regular]: SourceSans3_400Regular,
  [FONT_FAMILIES.semibold]: SourceSans3_600SemiBold,
  [FONT_FAMILIES.bold]: SourceSans3_700Bold,
  ...MaterialCommunityIcons.font,
};

void preventAutoHideAsync();
// The database opens while React draws the first screen.
void startUp();

/** Holds the splash until fonts and settings have loaded or failed: neither may keep Safety shut. */
export function useAppReady(): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadAsync(FONTS), rememberedValuesLoaded()]).then(() => {
      setReady(true);
      hide();
    });
  }, []);
  return isReady;
}
