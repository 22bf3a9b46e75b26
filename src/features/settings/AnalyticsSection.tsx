import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { setAnalyticsOn } from '@state/analytics/analytics';
import { usePreferences } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { ConsentSwitch } from '@ui/ConsentSwitch';
import { Panel } from '@ui/Panel';

export function AnalyticsSection(): ReactElement {
  const isOn = usePreferences((preferences) => preferences.analyticsOn);
  return (
    <Panel title="Usage analytics">
      <ConsentSwitch isOn={isOn} onChange={setAnalyticsOn} />
      <ActionButton mode="outlined" icon="eye-outline" onPress={() => router.push('/shared')}>
        What is shared
      </ActionButton>
    </Panel>
  );
}
