import { useState, type ReactElement } from 'react';
import type { Fix } from '@core/location/fix';
import type { Course } from '@core/trail/course';
import { chooseDay } from '@state/follow/follow';
import { useFollowedCourse, useStageReport } from '@state/follow/stage';
import { RisingCard } from '../sheet/RisingCard';
import { StageControls } from './StageControls';
import { StageHeader } from './StageHeader';
import { StageSummary } from './StageSummary';
import { UpcomingChips, UpcomingRows } from './Upcoming';

interface StageCardProps {
  fix: Fix | null;
  onOpenPoi: (poiId: string) => void;
}

/** Today's stage of the followed route. Nothing, when none is followed. */
export function StageCard(props: StageCardProps): ReactElement | null {
  const course = useFollowedCourse();
  return course && <CourseCard key={course.route.id} course={course} {...props} />;
}

function CourseCard({ course, fix, onOpenPoi }: StageCardProps & { course: Course }): ReactElement {
  const [size, setSize] = useState<'tucked' | 'shut' | 'open'>('shut');
  const report = useStageReport(course, fix);
  const { stage, upcoming } = report;
  const onChooseDay = (dayNo: number): void => chooseDay(course, dayNo, fix);
  const [isOpen, isTucked] = [size === 'open', size === 'tucked'];
  const summary = (
    <>
      <StageSummary
        course={course}
        report={report}
        hasFix={fix !== null}
        onChooseDay={onChooseDay}
      />
      {upcoming.length > 0 && <UpcomingChips upcoming={upcoming} onOpenPoi={onOpenPoi} />}
    </>
  );
  const details = (
    <>
      {upcoming.length > 0 && <UpcomingRows upcoming={upcoming} onOpenPoi={onOpenPoi} />}
      <StageControls course={course} stage={stage} onChooseDay={onChooseDay} />
    </>
  );
  return (
    <RisingCard
      label="Today’s stage"
      header={
        <StageHeader
          course={course}
          report={report}
          isOpen={isOpen}
          isTucked={isTucked}
          onPress={() => setSize(size === 'shut' ? 'open' : 'shut')}
        />
      }
      isOpen={isOpen}
      onOpenChange={(isRaised) => {
        if (isTucked) setSize(isRaised ? 'shut' : 'tucked');
        else setSize(isRaised ? 'open' : 'shut');
      }}
      onDismiss={isTucked ? undefined : () => setSize('tucked')}
      more={isTucked ? summary : details}
    >
      {!isTucked && summary}
    </RisingCard>
  );
}
