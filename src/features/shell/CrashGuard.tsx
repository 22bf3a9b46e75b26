import { Component, type ReactElement, type ReactNode } from 'react';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Page } from '@ui/Page';

interface CrashGuardProps {
  kind: 'tab' | 'stack';
  children: ReactElement;
}

/** Keeps a screen that throws from taking the app, and so Safety, down with it. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page title="Problem" kind={this.props.kind}>
        <EmptyPrompt
          icon="alert-outline"
          title="This screen could not be shown"
          action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
        >
          Your saved records are not affected, and the rest of the app still works.
        </EmptyPrompt>
      </Page>
    );
  }
}
