import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useHeightUnit, usePreferences } from '@state/settings';
import { OneOf } from '@ui/OneOf';
import { Panel } from '@ui/Panel';

const UNITS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

export function UnitsSection(): ReactElement {
  return (
    <Panel title="Units">
      <OneOf
        label="Unit for heights"
        options={UNITS}
        value={useHeightUnit()}
        onChange={(units) => usePreferences.setState({ units })}
      />
      <Text variant="bodyMedium">
        Changes how heights are shown. You still type them in metres, and the Safety cards keep to
        metres, as Nepal’s signposts do.
      </Text>
    </Panel>
  );
}
