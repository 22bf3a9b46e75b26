import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { phoneDay } from '@core/format/calendar';
import type { TrekRoute } from '@core/pack/route';
import { evidenceSentences, isCheckOld } from '@core/planning/checkWording';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';

export function OldCheckNotice({ route }: { route: TrekRoute }): ReactElement | null {
  if (!isCheckOld(route.lastCheckedMonth, phoneDay(new Date()))) return null;
  return (
    <Notice tone="neutral" icon="history" title="This check is over two years old">
      Trails change. Ask locally about each day.
    </Notice>
  );
}

export function CheckPanel({ route }: { route: TrekRoute }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <Panel title="Ground check">
      <Text variant="bodyLarge">{evidenceSentences(route).join(' ')}</Text>
      {route.evidence?.credits.map((credit) => (
        <Text key={credit} variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          Source: {credit}
        </Text>
      ))}
    </Panel>
  );
}
