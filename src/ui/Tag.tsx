import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from './Glyph';
import { useTone, type Tone } from './tone';

interface TagProps {
  children: string;
  tone?: Tone;
  icon?: GlyphName;
}

/** A badge. It cannot be pressed. */
export function Tag({ children, tone = 'neutral', icon }: TagProps): ReactElement {
  const { fill, ink } = useTone(tone);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Glyph name={icon} color={ink} size={15} />}
      <Text variant="labelMedium" style={[styles.text, { color: ink }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: 7,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  text: { flexShrink: 1 },
});
