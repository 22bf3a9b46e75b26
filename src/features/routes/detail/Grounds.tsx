import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { phoneDay } from '@core/format/calendar';
import type { RouteDay, TrekRoute } from '@core/pack/route';
import { evidenceSentences, isCheckOld } from '@core/planning/checkWording';
import { gradeOf } from '@core/routes/grade';
import { useHeightUnit } from '@state/settings';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';

export function GradePanel({ route, days }: { route: TrekRoute; days: RouteDay[] }): ReactElement {
  const { reasons } = gradeOf({ highPointM: route.highPointM, days }, useHeightUnit());
  return (
    <Panel title={`Why it is ${route.difficulty}`}>
      <Text variant="bodyLarge">{reasons.join(' ')}</Text>
    </Panel>
  );
}

export function CheckPanel({ route }: { route: TrekRoute }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <Panel title="Ground check">
      <Text variant="bodyLarge">{evidenceSentences(route).join(' ')}</Text>
      {isCheckOld(route.lastCheckedMonth, phoneDay(new Date())) && (
        <Notice tone="caution" icon="history" title="This check is over two years old">
          Landslides and new roads move trails. Ask at your lodge about the day ahead.
        </Notice>
      )}
      {route.evidence?.credits.map((credit) => (
        <Text key={credit} variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          Recording: {credit}
        </Text>
      ))}
    </Panel>
  );
}
