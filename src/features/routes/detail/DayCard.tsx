import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { distanceText, heightText, hoursText } from '@core/format/figures';
import type { PlannedDay } from '@core/planning/dayPlan';
import { profileOf } from '@core/profile/profile';
import { useFollowing } from '@state/follow/follow';
import { useHeightUnit } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { Panel } from '@ui/Panel';
import { Tag } from '@ui/Tag';
import { CORNER, GAP, GUTTER, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { useTone } from '@ui/tone';
import { FactGrid } from '../FactGrid';
import { MiniProfile } from '../profile/MiniProfile';
import { showOnMap } from './showOnMap';

/** A gentle day's profile is not stretched to look like a climb. */
const LEAST_SPAN_M = 1000;

function RiseFlag({ riseText }: { riseText: string }): ReactElement {
  const { fill, ink } = useTone('caution');
  return (
    <TouchableRipple
      role="link"
      borderless
      onPress={() => router.push('/help/ams')}
      style={[styles.flag, { backgroundColor: fill }]}
    >
      <View style={styles.row}>
        <Glyph name="alert-outline" color={ink} size={20} />
        <Text variant="bodyMedium" style={[styles.words, { color: ink }]}>
          You sleep {riseText} higher than the night before.{' '}
          <Text variant="labelLarge" style={[styles.link, { color: ink }]}>
            Know the signs of AMS
          </Text>
        </Text>
      </View>
    </TouchableRipple>
  );
}

interface DayCardProps {
  day: PlannedDay;
  isLast: boolean;
  /** On a checked route, where the recordings miss this day. */
  isUnchecked: boolean;
}

export const DayCard = memo(function DayCard(props: DayCardProps): ReactElement {
  const { day, isLast, isUnchecked } = props;
  const { highlight, line } = day;
  const { lowM, highM } = profileOf(line);
  const spanM = Math.max(LEAST_SPAN_M, highM - lowM);
  const { colors } = useTrekTheme();
  const unit = useHeightUnit();
  const isToday = useFollowing(
    ({ routeId, dayNo }) => routeId === day.routeId && dayNo === day.dayNo,
  );
  const facts = [
    { label: 'Distance', value: day.distanceKm > 0 ? distanceText(day.distanceKm * 1000) : '0 km' },
    { label: 'Ascent', value: heightText(day.ascentM, unit) },
    { label: 'Descent', value: heightText(day.descentM, unit) },
    { label: 'Walking', value: hoursText(day.walkHours) },
  ];
  const night = `${isLast ? 'Finish' : 'Sleep'} at ${heightText(day.sleepM, unit)}`;
  return (
    <View testID="route-day">
      <Panel
        onPress={() => showOnMap(day.routeId, day.dayNo)}
        style={[
          isToday && { borderColor: colors.route },
          day.steepRiseM !== null && styles.flagged,
        ]}
      >
        <View style={[styles.row, styles.heading]}>
          <View style={styles.words}>
            <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
              Day {day.dayNo} · {night}
            </Text>
            <Text variant="titleMedium">{day.title}</Text>
            {highlight && (
              <Text variant="bodyMedium">
                {highlight.isPass ? 'Over' : 'By way of'} {highlight.name},{' '}
                {heightText(highlight.heightM, unit)}
              </Text>
            )}
          </View>
          <Glyph name="map-outline" color={colors.primary} />
        </View>
        {(isToday || day.isAcclimatisation || isUnchecked) && (
          <View style={styles.tags}>
            {isToday && <Tag tone="good">Today</Tag>}
            {day.isAcclimatisation && (
              <Tag tone="info" icon="lungs">
                Acclimatisation
              </Tag>
            )}
            {isUnchecked && <Tag icon="help-circle-outline">Not fully checked</Tag>}
          </View>
        )}
        <FactGrid facts={facts} kind="day" />
        {line.length > 1 && (
          <MiniProfile line={line} height={48} floorM={lowM - spanM / 8} ceilingM={lowM + spanM} />
        )}
      </Panel>
      {day.steepRiseM !== null && <RiseFlag riseText={heightText(day.steepRiseM, unit)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  heading: { marginTop: -4, marginBottom: -4 },
  words: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  flagged: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  flag: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: GAP - 2,
    borderBottomLeftRadius: CORNER,
    borderBottomRightRadius: CORNER,
  },
  link: { textDecorationLine: 'underline' },
});
