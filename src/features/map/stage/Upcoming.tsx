import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { distanceText, heightText } from '@core/format/figures';
import type { Upcoming } from '@core/trail/outlook';
import { useHeightUnit } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { FONT_FAMILIES, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { LinkRow } from '../sheet/LinkRow';
import { POI_LOOKS, WATER_WORDS } from '../sheet/poiWords';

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
            <Glyph
              name={POI_LOOKS[type].icon}
              color={type === 'water' ? colors.secondary : colors.primary}
              size={20}
            />
            <View>
              <Text variant="labelSmall" style={{ color: colors.onSurfaceVariant }}>
                {POI_LOOKS[type].label}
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
        const about = poi.waterKind ? WATER_WORDS[poi.waterKind].brief : height;
        return (
          <LinkRow
            key={type}
            icon={POI_LOOKS[type].icon}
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
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  figure: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] },
});
