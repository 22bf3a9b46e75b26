import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Course, Stage } from '@core/trail/course';
import { stopFollowing } from '@state/follow/follow';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { GlyphButton } from '@ui/GlyphButton';
import { CORNER, useTrekTheme } from '@ui/theme';

interface StageControlsProps {
  course: Course;
  stage: Stage;
  onChooseDay: (dayNo: number) => void;
}

/** Corrects the day, opens the plan, or stops following. */
export function StageControls({ course, stage, onChooseDay }: StageControlsProps): ReactElement {
  const { colors } = useTrekTheme();
  const [isAsking, setAsking] = useState(false);
  const { dayNo, fromName, toName } = stage.day;
  return (
    <>
      <View style={[styles.stepper, { backgroundColor: colors.background }]}>
        <GlyphButton
          icon="chevron-left"
          label="Previous day"
          disabled={dayNo === 1}
          onPress={() => onChooseDay(dayNo - 1)}
        />
        <View style={styles.day} aria-live="polite">
          <Text variant="titleMedium" style={styles.centred}>
            Today is day {dayNo}
          </Text>
          <Text variant="bodyMedium" style={[styles.centred, { color: colors.onSurfaceVariant }]}>
            {stage.isStay ? `At ${toName}` : `${fromName} to ${toName}`}
          </Text>
        </View>
        <GlyphButton
          icon="chevron-right"
          label="Next day"
          disabled={dayNo === course.stages.length}
          onPress={() => onChooseDay(dayNo + 1)}
        />
      </View>
      <View style={styles.actions}>
        <ActionButton onPress={() => router.push(`/route/${course.route.id}`)}>
          Day plan
        </ActionButton>
        <ActionButton onPress={() => setAsking(true)}>Stop following</ActionButton>
      </View>
      {isAsking && (
        <AskDialog
          title={`Stop following ${course.route.name}?`}
          message="Your day and your place on it are forgotten."
          confirmLabel="Stop"
          onConfirm={stopFollowing}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER, paddingVertical: 4 },
  day: { flex: 1 },
  centred: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -8,
  },
});
