import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, Text } from 'react-native-paper';
import {
  clearWaitingEvents,
  readWaitingBatches,
  useWaitingBatches,
} from '@state/analytics/analytics';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { BatchBytes } from './BatchBytes';

function DeleteWaiting(): ReactElement {
  const [step, setStep] = useState<'idle' | 'asking' | 'failed'>('idle');
  return (
    <>
      <ActionButton mode="outlined" icon="delete-outline" onPress={() => setStep('asking')}>
        Delete waiting data
      </ActionButton>
      {step !== 'idle' && (
        <AskDialog
          title="Delete waiting data?"
          message="It will not be sent. Your journal, spending and tracks are not touched."
          confirmLabel="Delete"
          onConfirm={() => clearWaitingEvents().catch(() => setStep('failed'))}
          onCancel={() => setStep('idle')}
        >
          {step === 'failed' && (
            <Notice tone="caution" title="Could not delete it">
              Free some space on the phone and try again.
            </Notice>
          )}
        </AskDialog>
      )}
    </>
  );
}

function WaitingContent(): ReactElement {
  const batches = useWaitingBatches((waiting) => waiting.batches);
  if (batches === 'unread') return <ActivityIndicator aria-label="Reading what is waiting" />;
  if (batches === 'unreadable') {
    const retry = { label: 'Try again', onPress: () => void readWaitingBatches() };
    return <Notice tone="caution" title="Could not read what is waiting" action={retry} />;
  }
  if (batches.length === 0) return <Text variant="bodyMedium">Nothing is waiting.</Text>;
  return (
    <>
      <Text variant="bodyMedium">
        These are the exact bytes. The token is a random number that is used for one message only,
        so that a repeat is not counted twice.
      </Text>
      {batches.map((batch) => (
        <BatchBytes key={batch.token} batch={batch} />
      ))}
      <DeleteWaiting />
    </>
  );
}

export function WaitingPanel(): ReactElement {
  useFocusEffect(useCallback(() => void readWaitingBatches(), []));
  return (
    <Panel title="Waiting to be sent">
      <WaitingContent />
    </Panel>
  );
}
