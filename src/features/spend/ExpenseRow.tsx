import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { dayText } from '@core/format/calendar';
import { rupeesText } from '@core/spend/expense';
import type { ListedExpense } from '@data/spend/expenseTable';
import { Glyph } from '@ui/Glyph';
import { Panel } from '@ui/Panel';
import { GAP, GUTTER, useTrekTheme } from '@ui/theme';
import { CATEGORY_LOOKS } from './categories';

/** An expense, below its date if it is the first of that day. */
export const ExpenseRow = memo(function ExpenseRow(props: {
  expense: ListedExpense;
}): ReactElement {
  const { id, date, dayTotalPaisa, category, amountPaisa, note } = props.expense;
  const { colors } = useTrekTheme();
  const quiet = { color: colors.onSurfaceVariant };
  const { label, icon } = CATEGORY_LOOKS[category];
  return (
    <>
      {dayTotalPaisa !== null && (
        <View accessible role="heading" style={[styles.ends, styles.day]}>
          <Text variant="labelLarge" style={quiet}>
            {dayText(date)}
          </Text>
          <Text variant="labelLarge" style={quiet}>
            {rupeesText(dayTotalPaisa)}
          </Text>
        </View>
      )}
      <Panel onPress={() => router.navigate(`/expense?id=${id}`)} style={styles.card}>
        <View style={styles.row}>
          <Glyph name={icon} color={colors.primary} />
          <View style={styles.words}>
            <View style={styles.ends}>
              <Text variant="bodyLarge">{label}</Text>
              <Text variant="titleMedium">{rupeesText(amountPaisa)}</Text>
            </View>
            {note && (
              <Text variant="bodyMedium" style={quiet}>
                {note}
              </Text>
            )}
          </View>
        </View>
      </Panel>
    </>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: 18, paddingHorizontal: GUTTER + 1 },
  card: { marginTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginVertical: -4 },
  words: { flex: 1 },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
