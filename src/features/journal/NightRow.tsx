import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { dayText } from '@core/format/calendar';
import { heightText } from '@core/format/figures';
import type { JournalEntry } from '@core/journal/entry';
import { useHeightUnit } from '@state/settings';
import { Panel } from '@ui/Panel';
import { Tag } from '@ui/Tag';

export const NightRow = memo(function NightRow({ night }: { night: JournalEntry }): ReactElement {
  const unit = useHeightUnit();
  return (
    <Panel onPress={() => router.navigate(`/night?id=${night.id}`)}>
      <View style={styles.heading}>
        <Text variant="titleMedium">{dayText(night.date)}</Text>
        <Tag tone="good" icon="bed-outline">
          {heightText(night.sleepAltitudeM, unit)}
        </Tag>
      </View>
      <Text variant="bodyLarge">{night.line}</Text>
    </Panel>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginBottom: -6,
  },
});
