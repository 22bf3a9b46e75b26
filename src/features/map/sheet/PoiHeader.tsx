import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Poi } from '@core/pack/poi';
import { GlyphButton } from '@ui/GlyphButton';
import { GUTTER, useTrekTheme } from '@ui/theme';
import { PoiSymbol } from './PoiSymbol';
import { kindText } from './poiWords';
import { useIsCramped } from './useIsCramped';

const LONG_NAME = 22;

export function PoiHeader({ poi, onClose }: { poi: Poi; onClose: () => void }): ReactElement {
  const { colors } = useTrekTheme();
  const isCramped = useIsCramped();
  const roomyVariant = poi.name.length > LONG_NAME ? 'titleMedium' : 'titleLarge';
  return (
    <View style={styles.header}>
      {!isCramped && <PoiSymbol poi={poi} />}
      <View style={styles.names} aria-live="polite">
        <Text role="heading" variant={isCramped ? 'titleSmall' : roomyVariant}>
          {poi.name}
        </Text>
        <Text
          variant={isCramped ? 'bodySmall' : 'bodyLarge'}
          style={{ color: colors.onSurfaceVariant }}
        >
          {kindText(poi)}
          {poi.nameDevanagari && ` · ${poi.nameDevanagari}`}
        </Text>
      </View>
      <GlyphButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  names: { flex: 1 },
});
