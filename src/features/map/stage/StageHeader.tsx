import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { distanceText } from '@core/format/figures';
import type { Course } from '@core/trail/course';
import type { StageReport } from '@state/follow/stage';
import { Glyph } from '@ui/Glyph';
import { GUTTER, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { useIsCramped } from '../sheet/useIsCramped';
import { headlineOf, remarksOn } from './stageWords';

interface StageHeaderProps {
  course: Course;
  report: StageReport;
  isOpen: boolean;
  /** The header is all that shows. */
  isTucked: boolean;
  onPress: () => void;
}

export function StageHeader({
  course,
  report,
  isOpen,
  isTucked,
  onPress,
}: StageHeaderProps): ReactElement {
  const { colors } = useTrekTheme();
  const isCramped = useIsCramped();
  const isPlain = report.standing.kind === 'walking' && remarksOn(report, true).length === 0;
  const about = [
    `Day ${report.stage.day.dayNo} of ${course.stages.length}`,
    isTucked && isPlain
      ? `${distanceText(report.left.distanceM)} left`
      : !isCramped && course.route.name,
  ];
  return (
    <TouchableRipple role="button" aria-expanded={isOpen} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            {about.filter(Boolean).join(' · ')}
          </Text>
          <Text variant={isCramped ? 'titleSmall' : 'titleLarge'}>
            {headlineOf(course, report)}
          </Text>
        </View>
        <Glyph
          name={isOpen ? 'chevron-down' : 'chevron-up'}
          color={colors.onSurfaceVariant}
          size={26}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: 6,
  },
  titles: { flex: 1 },
});
