import { useState, type ReactElement, type ReactNode } from 'react';
import { trackNameProblem } from '@core/tracks/trackName';
import { AskDialog } from '@ui/AskDialog';
import { Field } from '@ui/Field';
import { Notice } from '@ui/Notice';
import { useAttempt } from '@ui/useAttempt';

interface TrackNamePromptProps {
  title: string;
  initialName: string;
  children?: ReactNode;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function TrackNamePrompt({
  title,
  initialName,
  children,
  onSave,
  onClose,
}: TrackNamePromptProps): ReactElement {
  const [name, setName] = useState(initialName);
  const { hasFailed, attempt } = useAttempt();
  const problem = trackNameProblem(name);
  return (
    <AskDialog
      title={title}
      confirmLabel="Save"
      isConfirmDisabled={problem !== undefined}
      onConfirm={() => attempt(() => onSave(name).then(onClose))}
      onCancel={onClose}
    >
      {children}
      <Field label="Name" value={name} onChangeText={setName} error={problem} />
      {hasFailed && (
        <Notice tone="danger" title="Not saved">
          Free some space on the phone and try again.
        </Notice>
      )}
    </AskDialog>
  );
}
