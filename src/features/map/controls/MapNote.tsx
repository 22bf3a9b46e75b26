import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { CORNER, GAP, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { useTone } from '@ui/tone';
import { FLOATING } from './floating';

interface MapNoteProps {
  icon: GlyphName;
  title: string;
  detail?: string | null;
  isCaution?: boolean;
  /** Makes the note a button. `text` says what it does, where the title does not. */
  action?: { text?: string; onPress: () => void };
  trailing?: ReactNode;
}

/** A message over the map: smaller than a Notice, since it hides ground. */
export function MapNote(props: MapNoteProps): ReactElement {
  const { icon, title, detail, isCaution, action, trailing } = props;
  const { colors, isLargeText } = useTrekTheme();
  const caution = useTone('caution');
  const { fill, ink } = isCaution ? caution : { fill: colors.surface, ink: colors.onSurface };
  const content = (
    <View style={[styles.content, trailing !== undefined && styles.beforeTrailing]}>
      {!isLargeText && <Glyph name={icon} color={ink} />}
      <View style={styles.shrink}>
        <Text
          variant="titleSmall"
          aria-live={isCaution ? 'polite' : undefined}
          style={{ color: ink }}
        >
          {title}
        </Text>
        {detail && (
          <Text variant="bodySmall" style={{ color: ink }}>
            {detail}
          </Text>
        )}
        {action?.text && (
          <Text variant="labelMedium" style={[styles.link, { color: ink }]}>
            {action.text}
          </Text>
        )}
      </View>
    </View>
  );
  return (
    <View style={[styles.note, FLOATING, { backgroundColor: fill }]}>
      {action ? (
        <TouchableRipple role="button" borderless onPress={action.onPress} style={styles.button}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: CORNER },
  button: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: CORNER,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: GAP,
    paddingVertical: 6,
  },
  beforeTrailing: { paddingRight: 0 },
  shrink: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
