import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { eraseRecords } from '@state/records/eraseRecords';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { Field } from '@ui/Field';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';

const ERASE_WORD = 'ERASE';

function EraseDialog(props: { onErase: () => void; onCancel: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <AskDialog
      title="Erase journal and spending?"
      message="This cannot be undone. Files that you exported to other apps stay with those apps."
      confirmLabel="Erase"
      isDanger
      isConfirmDisabled={typed.trim() !== ERASE_WORD}
      onConfirm={props.onErase}
      onCancel={props.onCancel}
    >
      <Field
        label={`Type ${ERASE_WORD}`}
        hint="In capital letters"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </AskDialog>
  );
}

export function EraseSection(): ReactElement {
  const [step, setStep] = useState<'idle' | 'asking' | 'erasing' | 'erased' | 'failed'>('idle');

  function erase(): void {
    setStep('erasing');
    eraseRecords().then(
      () => setStep('erased'),
      () => setStep('failed'),
    );
  }

  return (
    <Panel title="Erase">
      <Text variant="bodyMedium">
        Removes every journal entry and expense from this phone. The map and your GPX tracks stay.
      </Text>
      <ActionButton
        mode="outlined"
        isDanger
        disabled={step === 'erasing'}
        onPress={() => setStep('asking')}
      >
        Erase my journal and spending
      </ActionButton>
      {step === 'asking' && <EraseDialog onErase={erase} onCancel={() => setStep('idle')} />}
      {step === 'erased' && <Notice tone="good" icon="check" title="Journal and spending erased" />}
      {step === 'failed' && (
        <Notice tone="danger" title="Could not erase">
          Your records are still on this phone. Free some space and try again.
        </Notice>
      )}
    </Panel>
  );
}
