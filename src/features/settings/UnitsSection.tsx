import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { HeightUnit } from '@core/format/figures';
import { track } from '@state/analytics/analytics';
import { useHeightUnit, usePreferences } from '@state/settings';
import { OneOf } from '@ui/OneOf';
import { Panel } from '@ui/Panel';

const UNITS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

function chooseUnit(units: HeightUnit): void {
  if (units === usePreferences.getState().units) return;
  usePreferences.setState({ units });
  track('units_change');
}

export function UnitsSection(): ReactElement {
  return (
    <Panel title="Units">
      <OneOf
        label="Unit for heights"
        options={UNITS}
        value={useHeightUnit()}
        onChange={chooseUnit}
      />
      <Text variant="bodyMedium">
        Changes how heights are shown. You still type them in metres, and the Safety cards keep to
        metres.
      </Text>
    </Panel>
  );
}
