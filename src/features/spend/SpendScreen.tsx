import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import type { ListedExpense } from '@data/spend/expenseTable';
import { listOlderExpenses, loadSpending } from '@state/spend/spending';
import { ActionButton } from '@ui/ActionButton';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Page, pageContent } from '@ui/Page';
import { RecordsStatus } from '@ui/RecordsStatus';
import { ExpenseRow } from './ExpenseRow';
import { TripTotals } from './TripTotals';
import { useExpenses } from './useExpenses';

const addExpense = (): void => router.navigate('/expense');
const renderExpense: ListRenderItem<ListedExpense> = ({ item }) => <ExpenseRow expense={item} />;

export function SpendScreen(): ReactElement {
  const { status, listed, totals } = useExpenses();
  if (status !== 'ready') {
    return (
      <Page title="Spend" kind="tab">
        <RecordsStatus status={status} onRetry={() => void loadSpending()} />
      </Page>
    );
  }
  if (listed.length === 0) {
    return (
      <Page title="Spend" kind="tab">
        <EmptyPrompt
          icon="wallet-outline"
          title="No spending yet"
          action={{ label: 'Add', onPress: addExpense }}
        >
          Log teahouses, food and permits in rupees. It stays on this phone.
        </EmptyPrompt>
      </Page>
    );
  }
  const footer = (
    <ActionButton mode="contained" icon="plus" onPress={addExpense}>
      Add
    </ActionButton>
  );
  return (
    <Page title="Spend" kind="tab" hasOwnScroll footer={footer}>
      <FlatList
        testID="expenses"
        data={listed}
        renderItem={renderExpense}
        windowSize={11}
        onEndReached={() => void listOlderExpenses()}
        onEndReachedThreshold={4}
        contentContainerStyle={[pageContent, styles.list]}
        ListHeaderComponent={<TripTotals totals={totals} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: 0 } });
