import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { dayText } from '@core/format/calendar';
import { heightText } from '@core/format/figures';
import type { FastRise } from '@core/journal/entry';
import { useHeightUnit } from '@state/settings';
import { Notice } from '@ui/Notice';

export function RiseAdvisory({ rise: { night, previous } }: { rise: FastRise }): ReactElement {
  const unit = useHeightUnit();
  const height = (metres: number): string => heightText(metres, unit);
  const gain = height(night.sleepAltitudeM - previous.sleepAltitudeM);
  return (
    <Notice
      tone="caution"
      title={`Sleeping ${gain} higher than on ${dayText(previous.date)}`}
      action={{ label: 'Read the AMS card', onPress: () => router.navigate('/help/ams') }}
    >
      {`The night of ${dayText(night.date)} is at ${height(night.sleepAltitudeM)}. Above ${height(3000)}, gaining more than ${height(500)} a night risks altitude sickness. Go no higher if you have symptoms.`}
    </Notice>
  );
}
