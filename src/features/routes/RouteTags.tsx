import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Grade, TrekRoute } from '@core/pack/route';
import { checkedText } from '@core/planning/checkWording';
import { gradeText } from '@core/planning/routeFacts';
import type { GlyphName } from '@ui/Glyph';
import { Tag } from '@ui/Tag';
import type { Tone } from '@ui/tone';

const GRADE_LOOKS: Record<Grade, { tone: Tone; icon: GlyphName }> = {
  easy: { tone: 'info', icon: 'walk' },
  moderate: { tone: 'info', icon: 'hiking' },
  hard: { tone: 'caution', icon: 'terrain' },
  strenuous: { tone: 'caution', icon: 'summit' },
};

export function RouteTags({ route }: { route: TrekRoute }): ReactElement {
  const isChecked = route.lastCheckedMonth !== null;
  return (
    <View style={styles.tags}>
      <Tag {...GRADE_LOOKS[route.difficulty]}>{gradeText(route.difficulty)}</Tag>
      <Tag
        tone={isChecked ? 'good' : 'neutral'}
        icon={isChecked ? 'check-decagram' : 'help-circle-outline'}
      >
        {checkedText(route.lastCheckedMonth)}
      </Tag>
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
