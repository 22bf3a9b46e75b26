import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { phoneDay } from '@core/format/calendar';
import { riseToWarnOf, type JournalEntry } from '@core/journal/entry';
import { loadJournal } from '@state/journal/journal';
import { ActionButton } from '@ui/ActionButton';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Page, pageContent } from '@ui/Page';
import { RecordsStatus } from '@ui/RecordsStatus';
import { NightRow } from './NightRow';
import { RiseAdvisory } from './RiseAdvisory';
import { useNights } from './useNights';

const openTonight = (): void => router.navigate('/night');
const renderNight: ListRenderItem<JournalEntry> = ({ item }) => <NightRow night={item} />;

export function JournalScreen(): ReactElement {
  const { status, nights, justSavedId } = useNights();
  const rise = riseToWarnOf(nights, justSavedId, phoneDay(new Date()));
  const list = useRef<FlatList<JournalEntry>>(null);
  const isWarningOfSave = rise !== null && justSavedId !== null;
  useEffect(() => {
    if (isWarningOfSave) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isWarningOfSave, nights]);

  if (status !== 'ready') {
    return (
      <Page title="Journal" kind="tab">
        <RecordsStatus status={status} onRetry={() => void loadJournal()} />
      </Page>
    );
  }
  if (nights.length === 0) {
    return (
      <Page title="Journal" kind="tab">
        <EmptyPrompt
          icon="weather-night"
          title="No nights yet"
          action={{ label: 'Tonight', onPress: openTonight }}
        >
          Write a line each evening, with the altitude you sleep at. It stays on this phone.
        </EmptyPrompt>
      </Page>
    );
  }
  const footer = (
    <ActionButton mode="contained" icon="pencil-outline" onPress={openTonight}>
      Tonight
    </ActionButton>
  );
  return (
    <Page title="Journal" kind="tab" hasOwnScroll footer={footer}>
      <FlatList
        ref={list}
        testID="nights"
        data={nights}
        renderItem={renderNight}
        windowSize={11}
        contentContainerStyle={pageContent}
        ListHeaderComponent={rise && <RiseAdvisory rise={rise} />}
      />
    </Page>
  );
}
