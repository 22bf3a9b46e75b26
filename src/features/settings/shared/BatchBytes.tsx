import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { WaitingBatch } from '@core/analytics/waiting';
import { dayText } from '@core/format/calendar';
import { GAP, useTrekTheme } from '@ui/theme';

const STAGES: Record<WaitingBatch['stage'], string> = {
  today: 'Held until midnight UTC',
  ready: 'Ready to send',
  frozen: 'Tried, and will be tried again',
};

export function BatchBytes({ batch }: { batch: WaitingBatch }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="titleSmall">{STAGES[batch.stage]}</Text>
      <Text variant="bodySmall" selectable style={styles.bytes}>
        {batch.body}
      </Text>
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {batch.body.length} bytes · Expires {dayText(batch.expiresOn)} (UTC)
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 8, padding: GAP, gap: 6 },
  bytes: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
