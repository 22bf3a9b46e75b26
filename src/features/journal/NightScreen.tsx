import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { loadJournal } from '@state/journal/journal';
import { Page } from '@ui/Page';
import { RecordsStatus } from '@ui/RecordsStatus';
import { NightForm } from './NightForm';
import { useNights } from './useNights';

/** With an id it edits that entry; without one it starts on tonight. */
export function NightScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { status, nights } = useNights();
  if (status === 'ready') return <NightForm edited={nights.find((night) => night.id === id)} />;
  return (
    <Page title="Journal" kind="stack">
      <RecordsStatus status={status} onRetry={() => void loadJournal()} />
    </Page>
  );
}
