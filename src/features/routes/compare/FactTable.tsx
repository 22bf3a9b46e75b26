import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { RouteFact } from '@core/planning/routeFacts';
import { FONT_FAMILIES, GAP, useTrekTheme } from '@ui/theme';

export interface FactColumn {
  name: string;
  color: string;
  facts: RouteFact[];
}

/** One row a fact. At large text the two values stack, each still marked with its route's colour. */
export function FactTable({ columns }: { columns: [FactColumn, FactColumn] }): ReactElement {
  const { colors, textScale } = useTrekTheme();
  return (
    <View style={styles.table}>
      {columns[0].facts.map(({ label }, row) => (
        <View
          key={label}
          testID="compared-fact"
          accessible
          accessibilityHint={columns.map(({ name }) => name).join(', then ')}
          style={[styles.row, row > 0 && { borderTopWidth: 1, borderColor: colors.outlineVariant }]}
        >
          <Text variant="labelSmall" style={[styles.label, { color: colors.onSurfaceVariant }]}>
            {label}
          </Text>
          <View style={styles.values}>
            {columns.map(({ color, facts }) => (
              <View key={color} style={[styles.cell, { flexBasis: 100 * textScale }]}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Text variant="titleMedium" style={styles.value}>
                  {facts[row]?.value}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -8 },
  row: { paddingVertical: 8 },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  cell: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 8 },
  swatch: { width: 3, marginVertical: 5, borderRadius: 2 },
  value: { flex: 1, fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] },
});
