import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceText, heightText, hoursText } from '@core/format/figures';
import type { Course, Stage } from '@core/trail/course';
import type { Effort } from '@core/trail/stretch';
import type { StageReport } from '@state/follow/stage';
import { useHeightUnit } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Figure, FigureRow } from '@ui/Figure';
import { timeText } from '../sheet/poiWords';
import { Remark } from '../sheet/Remark';
import { useIsCramped } from '../sheet/useIsCramped';
import { StageSilhouette } from './StageSilhouette';
import { remarksOn } from './stageWords';

interface StageSummaryProps {
  course: Course;
  report: StageReport;
  hasFix: boolean;
  onChooseDay: (dayNo: number) => void;
}

/** What is left of the day or, once it is done, what the next one holds. */
export function StageSummary(props: StageSummaryProps): ReactElement {
  const { course, report, hasFix, onChooseDay } = props;
  const { stage, standing, alongM, left } = report;
  const unit = useHeightUnit();
  const following = course.stages[stage.day.dayNo];
  const isDone = ['arrived', 'resting', 'past'].includes(standing.kind);
  const isPlaced = ['walking', 'back', 'beside'].includes(standing.kind);
  const otherDayNo = standing.kind === 'back' ? standing.otherDayNo : null;
  return (
    <>
      {remarksOn(report, hasFix).map((remark) => (
        <Remark key={remark.icon} {...remark} />
      ))}
      {isDone && following && <NextDay stage={following} />}
      {!isDone && standing.kind !== 'off' && (
        <>
          <EffortFigures effort={left} distanceLabel={isPlaced ? 'Left' : 'Distance'} />
          {stage.endM > stage.startM && (
            <View style={styles.profile}>
              <StageSilhouette line={course.line} stage={stage} alongM={isPlaced ? alongM : null} />
              <Figure isSmall label="Descent" value={heightText(left.descentM, unit)} />
            </View>
          )}
        </>
      )}
      {standing.kind === 'past' && following && (
        <ActionButton mode="outlined" onPress={() => onChooseDay(following.day.dayNo)}>
          {`Start day ${following.day.dayNo} now`}
        </ActionButton>
      )}
      {otherDayNo !== null && otherDayNo !== stage.day.dayNo && (
        <ActionButton mode="outlined" onPress={() => onChooseDay(otherDayNo)}>
          {`Switch to day ${otherDayNo}, which goes this way`}
        </ActionButton>
      )}
    </>
  );
}

function EffortFigures(props: { effort: Effort; distanceLabel: string }): ReactElement {
  const unit = useHeightUnit();
  const isCramped = useIsCramped();
  const { distanceM, ascentM, hours } = props.effort;
  return (
    <FigureRow>
      <Figure isSmall={isCramped} label={props.distanceLabel} value={distanceText(distanceM)} />
      <Figure isSmall={isCramped} label="Climb" value={heightText(ascentM, unit)} />
      <Figure isSmall={isCramped} label="Time" value={timeText(hours)} />
    </FigureRow>
  );
}

function NextDay({ stage }: { stage: Stage }): ReactElement {
  const unit = useHeightUnit();
  const { toName, distanceKm, ascentM, walkHours } = stage.day;
  const figures = [
    distanceText(distanceKm * 1000),
    `${heightText(ascentM, unit)} up`,
    hoursText(walkHours),
  ];
  const walk = `${stage.isStay ? 'a day walk' : toName}, ${figures.join(', ')}`;
  const text = `Next day: ${stage.endM === stage.startM ? `rest at ${toName}` : walk}.`;
  return <Remark icon="weather-sunset-up" text={text} />;
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});
