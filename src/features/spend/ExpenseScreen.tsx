import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { loadSpending } from '@state/spend/spending';
import { Page } from '@ui/Page';
import { RecordsStatus } from '@ui/RecordsStatus';
import { ExpenseForm } from './ExpenseForm';
import { useExpenses } from './useExpenses';

/** With the id of a listed expense it edits that one; otherwise it adds one. */
export function ExpenseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { status, listed } = useExpenses();
  if (status === 'ready') return <ExpenseForm edited={listed.find((row) => row.id === id)} />;
  return (
    <Page title="Spend" kind="stack">
      <RecordsStatus status={status} onRetry={() => void loadSpending()} />
    </Page>
  );
}
