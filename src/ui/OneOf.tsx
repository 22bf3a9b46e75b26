import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from './Glyph';
import { CORNER, GAP, TOUCH_TARGET, useTrekTheme } from './theme';

interface OneOfProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: GlyphName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons as tiles, two to a row where they fit. Paper's segmented buttons cannot wrap. */
export function OneOf<Value extends string>(props: OneOfProps<Value>): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon }) => {
        const isChosen = value === props.value;
        const ink = isChosen ? colors.onPrimary : colors.onSurface;
        const glyph = icon ?? (isChosen ? 'radiobox-marked' : 'radiobox-blank');
        return (
          <TouchableRipple
            key={value}
            role="radio"
            aria-checked={isChosen}
            borderless
            onPress={() => props.onChange(value)}
            style={[
              styles.tile,
              {
                backgroundColor: isChosen ? colors.primary : colors.surface,
                borderColor: isChosen ? colors.primary : colors.outline,
              },
            ]}
          >
            <View style={styles.content}>
              <Glyph name={glyph} color={ink} />
              <Text variant="titleMedium" style={{ color: ink }}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: CORNER,
    borderWidth: 1,
    paddingHorizontal: GAP,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
