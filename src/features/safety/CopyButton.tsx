import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { ActionButton } from '@ui/ActionButton';

const OUTCOME_SHOWN_MS = 4000;

export function CopyButton({ text }: { text: string }): ReactElement {
  const [outcome, setOutcome] = useState<'Copied' | 'Could not copy' | null>(null);
  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setOutcome(null), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function copy(): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    setOutcome(isCopied ? 'Copied' : 'Could not copy');
  }

  return (
    <ActionButton
      mode="outlined"
      icon={outcome === 'Copied' ? 'check' : 'content-copy'}
      onPress={() => void copy()}
    >
      {outcome ?? 'Copy'}
    </ActionButton>
  );
}
