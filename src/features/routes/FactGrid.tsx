import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RouteFact } from '@core/planning/routeFacts';
import { Figure } from '@ui/Figure';
import { useTrekTheme } from '@ui/theme';
import { CARD_INSET } from './cardInset';

/** The room that each column's longest figure needs at normal text size. */
const COLUMN_WIDTHS = {
  headline: [52, 92, 100],
  further: [98, 98, 98],
  day: [68, 66, 66, 88],
};

/** Even columns if they fit, then columns as wide as their figures, then two, then one. */
function columnShares(widths: number[], room: number): number[] {
  const widest = Math.max(...widths);
  const total = widths.reduce((sum, width) => sum + width);
  if (widest * widths.length <= room) return [1 / widths.length];
  if (total <= room) return widths.map((width) => width / total);
  return [2 * widest <= room ? 1 / 2 : 1];
}

interface FactGridProps {
  facts: readonly RouteFact[];
  kind: keyof typeof COLUMN_WIDTHS;
}

/** Figures in a card, in columns that line up from row to row and from card to card. */
export function FactGrid({ facts, kind }: FactGridProps): ReactElement {
  const room = (useWindowDimensions().width - CARD_INSET) / useTrekTheme().textScale;
  const shares = columnShares(COLUMN_WIDTHS[kind], room);
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }, index) => (
        <View key={label} style={{ minWidth: `${shares[index % shares.length]! * 99.8}%` }}>
          <Figure label={label} value={value} isSmall={kind !== 'headline'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 } });
