import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { monthText } from '@core/format/calendar';
import { mapScale } from '@core/mapView/scale';
import type { PackRegion } from '@core/pack/region';
import { useTrekTheme } from '@ui/theme';
import { useMovingCamera } from '../useCameraDriver';
import { EDGE } from './floating';

/** Part of the map's own lettering, which does not grow. The Layers card has the credits in full. */
const SMALL_PRINT = { allowFontScaling: false, variant: 'labelSmall' } as const;

function ScaleBar(): ReactElement | null {
  const { colors } = useTrekTheme();
  const scale = useMovingCamera(useShallow(({ camera }) => camera && mapScale(camera)));
  if (!scale) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale bar, ${scale.text}`}
      style={[
        styles.bar,
        {
          width: scale.widthDp,
          borderColor: colors.onSurface,
          backgroundColor: veil(colors.surface),
        },
      ]}
    >
      <Text {...SMALL_PRINT} numberOfLines={1} style={styles.print}>
        {scale.text}
      </Text>
    </View>
  );
}

const veil = (hex: string): string => `${hex}D9`;

export function MapFooter({ region }: { region: PackRegion }): ReactElement {
  const { colors } = useTrekTheme();
  const date = region.dataDate ? `, ${monthText(region.dataDate)}` : '';
  return (
    <View style={styles.footer}>
      <ScaleBar />
      <Text
        {...SMALL_PRINT}
        style={[styles.print, styles.credit, { backgroundColor: veil(colors.surface) }]}
      >
        © OpenStreetMap{date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: EDGE,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  bar: { borderWidth: 1.5, borderTopWidth: 0, alignItems: 'center' },
  print: { fontSize: 11, lineHeight: 16 },
  credit: { marginLeft: 'auto', paddingHorizontal: 6, borderRadius: 4, overflow: 'hidden' },
});
