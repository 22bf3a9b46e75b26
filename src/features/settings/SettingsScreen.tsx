import type { ReactElement } from 'react';
import { Page } from '@ui/Page';
import { CreditsSection } from './CreditsSection';
import { EraseSection } from './EraseSection';
import { ExportSection } from './ExportSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Page title="Settings" kind="stack">
      <UnitsSection />
      <ExportSection />
      <EraseSection />
      <CreditsSection />
    </Page>
  );
}
