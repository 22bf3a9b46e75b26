import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useTrekTheme } from '@ui/theme';

export interface LegendEntry {
  text: string;
  swatch: StyleProp<ViewStyle>;
}

export function Legend({ entries }: { entries: (LegendEntry | false | null)[] }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View style={styles.legend}>
      {entries.map(
        (entry, index) =>
          entry && (
            <View key={index} style={styles.entry}>
              <View style={entry.swatch} />
              <Text variant="bodySmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {entry.text}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
