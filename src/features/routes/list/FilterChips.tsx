import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET, useTrekTheme } from '@ui/theme';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
}

/** Any number can be on. Paper's Chip is 32 dp tall and cuts its label at large text sizes. */
export function FilterChips<Value extends string>(props: FilterChipsProps<Value>): ReactElement {
  const { chosen, onChange } = props;
  const { colors } = useTrekTheme();
  return (
    <View role="group" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label }) => {
        const isOn = chosen.includes(value);
        const backgroundColor = isOn ? colors.primary : colors.surface;
        const borderColor = isOn ? colors.primary : colors.outline;
        return (
          <TouchableRipple
            key={value}
            role="checkbox"
            aria-checked={isOn}
            borderless
            onPress={() =>
              onChange(isOn ? chosen.filter((on) => on !== value) : [...chosen, value])
            }
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor, borderColor }]}>
              <Text
                variant="labelLarge"
                style={{ color: isOn ? colors.onPrimary : colors.onSurface }}
              >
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingVertical: 4, borderRadius: 22 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 20,
    borderWidth: 1,
  },
});
