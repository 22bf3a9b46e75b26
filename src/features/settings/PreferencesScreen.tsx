import type { ReactElement } from 'react';
import { Page } from '@ui/Page';
import { AnalyticsSection } from './AnalyticsSection';
import { CreditsSection } from './CreditsSection';
import { EraseSection } from './EraseSection';
import { ExportSection } from './ExportSection';
import { PackSection } from './PackSection';
import { UnitsSection } from './UnitsSection';

export function PreferencesScreen(): ReactElement {
  return (
    <Page title="Settings" kind="stack">
      <PackSection />
      <UnitsSection />
      <AnalyticsSection />
      <ExportSection />
      <EraseSection />
      <CreditsSection />
    </Page>
  );
}
