import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteFact } from '@core/planning/routeFacts';
import { Figure } from '@ui/Figure';

interface FactGridProps {
  facts: readonly RouteFact[];
  columns?: 3 | 4;
  isSmall?: boolean;
}

/** Figures in columns that line up from row to row, and wrap when one needs more room. */
export function FactGrid({ facts, columns = 3, isSmall }: FactGridProps): ReactElement {
  const minWidth = columns === 3 ? '33.3%' : '24%';
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} style={[styles.cell, { minWidth }]}>
          <Figure label={label} value={value} isSmall={isSmall} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginRight: -8 },
  cell: { paddingRight: 8, maxWidth: '100%' },
});
