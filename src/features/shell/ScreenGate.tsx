import type { ReactElement } from 'react';
import { startUp } from '@state/startup';
import { useStorage } from '@state/storage';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Page } from '@ui/Page';
import { CrashGuard } from './CrashGuard';

const PROBLEMS = {
  newer: {
    title: 'Update the app',
    text: 'Your records were saved by a newer version of the app. They have not been changed, and will open again once you update. Safety still works.',
  },
  unreadable: {
    title: 'Your records could not be opened',
    text: 'Nothing has been deleted or reset. Close any other copy of the app, free some space and try again. Do not reinstall: that would delete them. Safety still works.',
  },
};

/** The tab navigator has a gate of its own for each tab. */
const NEEDS_NO_DATABASE = /^(safety|help|\(tabs\))/;

interface ScreenGateProps {
  routeName: string;
  kind: 'tab' | 'stack';
  children: ReactElement;
}

/** Stands in for a screen whose database will not open, or that throws. */
export function ScreenGate({ routeName, kind, children }: ScreenGateProps): ReactElement {
  const status = useStorage((storage) => storage.status);
  if (status === 'open' || status === 'opening' || NEEDS_NO_DATABASE.test(routeName)) {
    return <CrashGuard kind={kind}>{children}</CrashGuard>;
  }
  const { title, text } = PROBLEMS[status];
  return (
    <Page title="Storage" kind={kind}>
      <EmptyPrompt
        icon="database-alert-outline"
        title={title}
        action={{ label: 'Try again', onPress: () => void startUp() }}
      >
        {text}
      </EmptyPrompt>
    </Page>
  );
}
