import { useNavigation } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../ActionButton';
import { AskDialog } from '../AskDialog';
import { Notice } from '../Notice';
import { goBack, Page } from '../Page';
import { useTrekTheme } from '../theme';
import { useAttempt } from '../useAttempt';
import { FormScroll } from './FormScroll';
import { useLeaveGuard } from './useLeaveGuard';

interface RecordFormProps {
  title: string;
  hasUnsavedChanges: boolean;
  /** Resolves to whether the record was saved, and rejects if writing it failed. */
  onSave: () => Promise<boolean>;
  /** For a record that exists. */
  removal?: { question: string; remove: () => Promise<void> };
  children: ReactNode;
}

const FAILURES = {
  save: {
    title: 'Could not save',
    text: 'Your text is still here. Free some space and try again.',
  },
  remove: { title: 'Could not delete', text: 'Free some space and try again.' },
};

/** The page around a record's fields. It saves once, and loses nothing without a question. */
export function RecordForm(props: RecordFormProps): ReactElement {
  const { title, hasUnsavedChanges, onSave, removal, children } = props;
  const navigation = useNavigation();
  const { hasFailed, attempt } = useAttempt();
  const isClosing = useRef(false);
  const [job, setJob] = useState<keyof typeof FAILURES>('save');
  const [isAskingToRemove, setAskingToRemove] = useState(false);
  const [heldExit, setHeldExit] = useState<{ leave: () => void } | null>(null);

  useLeaveGuard(hasUnsavedChanges, (leave) => {
    if (isClosing.current) leave();
    else setHeldExit({ leave });
  });

  function write(newJob: typeof job, work: () => Promise<boolean>): void {
    if (isClosing.current) return;
    setAskingToRemove(false);
    attempt(async () => {
      setJob(newJob);
      // The user may have gone back, or opened Safety, while the record was being written.
      isClosing.current = (await work()) && navigation.isFocused();
      if (isClosing.current) goBack();
    });
  }

  // The footer does not scroll, and in large text the advice would push the form off the screen.
  const hasRoomToExplain = !useTrekTheme().isLargeText;
  const footer = (
    <>
      {hasFailed && (
        <Notice tone="danger" title={FAILURES[job].title}>
          {hasRoomToExplain ? FAILURES[job].text : undefined}
        </Notice>
      )}
      <ActionButton mode="contained" onPress={() => write('save', onSave)}>
        Save
      </ActionButton>
    </>
  );

  return (
    <Page title={title} kind="stack" hasOwnScroll footer={footer}>
      <FormScroll>
        {children}
        {removal && (
          <ActionButton isDanger icon="trash-can-outline" onPress={() => setAskingToRemove(true)}>
            Delete
          </ActionButton>
        )}
      </FormScroll>
      {removal && isAskingToRemove && (
        <AskDialog
          title={removal.question}
          message="This cannot be undone."
          confirmLabel="Delete"
          isDanger
          onConfirm={() => write('remove', () => removal.remove().then(() => true))}
          onCancel={() => setAskingToRemove(false)}
        />
      )}
      {heldExit && (
        <AskDialog
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDanger
          onConfirm={() => {
            setHeldExit(null);
            heldExit.leave();
          }}
          onCancel={() => setHeldExit(null)}
        />
      )}
    </Page>
  );
}
