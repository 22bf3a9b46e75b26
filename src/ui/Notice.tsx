import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { CORNER, GAP } from './theme';
import { useTone, type Tone } from './tone';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  children?: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

/** A message in the flow of a page. Screen readers announce cautions and dangers as they appear. */
export function Notice({
  title,
  children,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { fill, ink } = useTone(tone);
  const isAlert = tone === 'caution' || tone === 'danger';
  useAnnouncement(isAlert ? title : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Glyph name={icon ?? (isAlert ? 'alert-outline' : 'information-outline')} color={ink} />
      <View style={styles.words}>
        <Text variant="titleMedium" style={{ color: ink }}>
          {title}
        </Text>
        {children && (
          <Text variant="bodyMedium" style={{ color: ink }}>
            {children}
          </Text>
        )}
        {action && (
          <ActionButton onPress={action.onPress} style={styles.action}>
            {action.label}
          </ActionButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: GAP, borderRadius: CORNER },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -8 },
});
