import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { track } from '@state/analytics/analytics';
import { exportRecords, type RecordKind } from '@state/records/exportRecords';
import { ActionButton } from '@ui/ActionButton';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { useAttempt } from '@ui/useAttempt';

const KINDS: RecordKind[] = ['journal', 'spending'];

export function ExportSection(): ReactElement {
  const { hasFailed, attempt } = useAttempt();
  const [emptyKind, setEmptyKind] = useState<RecordKind | null>(null);

  async function share(kind: RecordKind): Promise<void> {
    track('records_export');
    setEmptyKind(null);
    if ((await exportRecords(kind)) === 'empty') setEmptyKind(kind);
  }

  return (
    <Panel title="Export">
      <Text variant="bodyMedium">
        Your records are only on this phone, and in no backup. Export them as CSV files to keep a
        copy.
      </Text>
      {KINDS.map((kind) => (
        <ActionButton
          key={kind}
          mode="outlined"
          icon="export-variant"
          onPress={() => attempt(() => share(kind))}
        >
          {`Export ${kind}`}
        </ActionButton>
      ))}
      {emptyKind && <Notice title={`No ${emptyKind} to export yet`} />}
      {hasFailed && (
        <Notice tone="caution" title="Could not export">
          Your records are unchanged. Free some space and try again.
        </Notice>
      )}
    </Panel>
  );
}
