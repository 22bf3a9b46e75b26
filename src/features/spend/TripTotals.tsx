import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rupeesText, SPEND_CATEGORIES } from '@core/spend/expense';
import type { CategoryTotals } from '@data/spend/expenseTable';
import { Figure, FigureRow } from '@ui/Figure';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';
import { CATEGORY_LOOKS } from './categories';

export function TripTotals({ totals }: { totals: CategoryTotals }): ReactElement {
  const { isLargeText } = useTrekTheme();
  const tripPaisa = Object.values(totals).reduce((sum, paisa) => sum + paisa, 0);
  return (
    <Panel>
      <Figure isSmall={isLargeText} label="Trip total" value={rupeesText(tripPaisa)} />
      <FigureRow>
        {SPEND_CATEGORIES.map((category) => (
          <View key={category} style={styles.half}>
            <Figure
              isSmall
              label={CATEGORY_LOOKS[category].label}
              value={rupeesText(totals[category] ?? 0)}
            />
          </View>
        ))}
      </FigureRow>
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { minWidth: '45%', maxWidth: '100%' } });
