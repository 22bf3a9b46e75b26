import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { Fix } from '@core/location/fix';
import type { Course } from '@core/trail/course';
import { chooseDay } from '@state/follow/follow';
import { useFollowedCourse, useStageReport } from '@state/follow/stage';
import { Glyph } from '@ui/Glyph';
import { GAP, GUTTER, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { RisingCard } from '../sheet/RisingCard';
import { StageControls } from './StageControls';
import { StageSummary } from './StageSummary';
import { headlineOf } from './stageWords';
import { UpcomingChips, UpcomingRows } from './Upcoming';

interface StageCardProps {
  fix: Fix | null;
  onOpenPoi: (poiId: string) => void;
}

/** Today's stage of the followed route. Nothing, when none is followed. */
export function StageCard(props: StageCardProps): ReactElement | null {
  const course = useFollowedCourse();
  return course && <CourseCard course={course} {...props} />;
}

function CourseCard({ course, fix, onOpenPoi }: StageCardProps & { course: Course }): ReactElement {
  const { colors } = useTrekTheme();
  const [isOpen, setOpen] = useState(false);
  const report = useStageReport(course, fix);
  const { stage, upcoming } = report;
  const onChooseDay = (dayNo: number): void => chooseDay(course, dayNo, fix);
  const header = (
    <TouchableRipple role="button" aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            Day {stage.day.dayNo} of {course.stages.length} · {course.route.name}
          </Text>
          <Text variant="titleLarge">{headlineOf(course, report)}</Text>
        </View>
        <Glyph
          name={isOpen ? 'chevron-down' : 'chevron-up'}
          color={colors.onSurfaceVariant}
          size={26}
        />
      </View>
    </TouchableRipple>
  );
  return (
    <RisingCard
      label="Today’s stage"
      header={header}
      isOpen={isOpen}
      onOpenChange={setOpen}
      more={
        <>
          <UpcomingRows upcoming={upcoming} onOpenPoi={onOpenPoi} />
          <StageControls course={course} stage={stage} onChooseDay={onChooseDay} />
        </>
      }
    >
      <StageSummary
        course={course}
        report={report}
        hasFix={fix !== null}
        onChooseDay={onChooseDay}
      />
      {upcoming.length > 0 && <UpcomingChips upcoming={upcoming} onOpenPoi={onOpenPoi} />}
    </RisingCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingBottom: 6,
  },
  titles: { flex: 1 },
});
