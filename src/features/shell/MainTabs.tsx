import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { FONT_FAMILIES, useTrekTheme } from '@ui/theme';
import { ScreenGate } from './ScreenGate';

const TABS: { name: string; title: string; icon: GlyphName; activeIcon: GlyphName }[] = [
  { name: 'index', title: 'Map', icon: 'map-outline', activeIcon: 'map' },
  {
    name: 'routes',
    title: 'Routes',
    icon: 'image-filter-hdr-outline',
    activeIcon: 'image-filter-hdr',
  },
  { name: 'safety', title: 'Safety', icon: 'medical-bag', activeIcon: 'medical-bag' },
  { name: 'journal', title: 'Journal', icon: 'notebook-outline', activeIcon: 'notebook' },
  { name: 'spend', title: 'Spend', icon: 'wallet-outline', activeIcon: 'wallet' },
];

export function MainTabs(): ReactElement {
  const { colors } = useTrekTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.onPrimaryContainer,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarActiveBackgroundColor: colors.primaryContainer,
        // Five labels cannot grow on a narrow phone; their icons and spoken names remain.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 13,
          lineHeight: 16,
        },
        tabBarItemStyle: { margin: 4, borderRadius: 14, overflow: 'hidden' },
        tabBarStyle: {
          height: 64 + insets.bottom,
          backgroundColor: colors.elevation.level2,
          borderColor: colors.outlineVariant,
        },
      }}
      screenLayout={({ route, children }) => (
        <ScreenGate routeName={route.name} kind="tab">
          {children}
        </ScreenGate>
      )}
    >
      {TABS.map(({ name, title, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, color }) => (
              <Glyph
                name={focused ? activeIcon : icon}
                color={name === 'safety' ? colors.error : color}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
