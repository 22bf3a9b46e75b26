import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useInstalledPack } from '@state/pack/installed';
import { Panel } from '@ui/Panel';

const APP_CREDITS = [
  'Maps are drawn by MapLibre.',
  'Source Sans 3 and Noto Sans are under the SIL Open Font License, and Material Design Icons under the Apache License 2.0.',
  'The Safety cards follow summaries of the Wilderness Medical Society’s guideline and the CDC Yellow Book. No clinician has reviewed them.',
];

export function CreditsSection(): ReactElement {
  const packCredits = useInstalledPack((installed) => installed.pack?.region.credits);
  const app = Constants.expoConfig;
  return (
    <Panel title="Credits">
      {[...(packCredits ?? []), ...APP_CREDITS].map((credit) => (
        <Text key={credit} variant="bodyMedium">
          {credit}
        </Text>
      ))}
      {app && <Text variant="labelLarge">{`${app.name} ${app.version}`}</Text>}
    </Panel>
  );
}
