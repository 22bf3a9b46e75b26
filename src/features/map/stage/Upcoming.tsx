import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { distanceText, heightText } from '@core/format/figures';
import type { Upcoming } from '@core/trail/outlook';
import { useHeightUnit } from '@state/settings';
import { FONT_FAMILIES, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { LinkRow } from '../sheet/LinkRow';
import { PoiSymbol } from '../sheet/PoiSymbol';
import { TYPE_NAMES, warningOf } from '../sheet/poiWords';

interface UpcomingProps {
  upcoming: Upcoming[];
  onOpenPoi: (poiId: string) => void;
}

const awayText = (metres: number): string => (metres < 35 ? 'here' : distanceText(metres));

/** The next water, teahouse and pass, at a glance. */
export function UpcomingChips({ upcoming, onOpenPoi }: UpcomingProps): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View style={styles.chips}>
      {upcoming.map(({ type, poi, distanceM }) => (
        <TouchableRipple
          key={type}
          role="button"
          aria-label={`Next ${type}: ${poi.name}, ${awayText(distanceM)}`}
          borderless
          onPress={() => onOpenPoi(poi.id)}
          style={[styles.chip, { backgroundColor: colors.background }]}
        >
          <View style={styles.chipContent}>
            <PoiSymbol poi={poi} />
            <View>
              <Text variant="labelSmall" style={{ color: colors.onSurfaceVariant }}>
                {TYPE_NAMES[type]}
              </Text>
              <Text variant="titleSmall" style={styles.figure}>
                {awayText(distanceM)}
              </Text>
            </View>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

/** The same places, by name. */
export function UpcomingRows({ upcoming, onOpenPoi }: UpcomingProps): ReactElement {
  const unit = useHeightUnit();
  return (
    <View>
      {upcoming.map(({ type, poi, laterDayNo }) => {
        const height = `${poi.isElevationEstimated ? 'About ' : ''}${heightText(poi.elevationM, unit)}`;
        const about = warningOf(poi)?.brief ?? height;
        return (
          <LinkRow
            key={type}
            symbol={<PoiSymbol poi={poi} />}
            title={poi.name}
            detail={laterDayNo ? `${about} · on day ${laterDayNo}` : about}
            onPress={() => onOpenPoi(poi.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, minHeight: TOUCH_TARGET, borderRadius: 12, justifyContent: 'center' },
  chipContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  figure: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] },
});
