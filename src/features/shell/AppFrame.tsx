import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { ScreenGate } from './ScreenGate';
import { useAppReady } from './useAppReady';
import { useAppTheme } from './useAppTheme';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Glyph name={name as GlyphName} color={color} size={size} />
  ),
};

export function AppFrame(): ReactElement | null {
  const theme = useAppTheme();
  if (!useAppReady()) return null;
  const contentStyle = { backgroundColor: theme.colors.background };
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <Stack
          screenOptions={{ headerShown: false, contentStyle }}
          screenLayout={({ route, children }) => (
            <ScreenGate routeName={route.name} kind="stack">
              {children}
            </ScreenGate>
          )}
        />
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
