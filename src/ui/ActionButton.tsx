import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from './Glyph';
import { TOUCH_TARGET, useTrekTheme } from './theme';

interface ActionButtonProps {
  children: string;
  onPress: () => void;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: GlyphName;
  isDanger?: boolean;
  disabled?: boolean;
  /** For screen readers, where the text alone is unclear. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** In place of Paper's Button, which is 40 dp tall and cuts its label short at large text sizes. */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { children, onPress, mode = 'text', icon, isDanger, disabled, label, style } = props;
  const { colors } = useTrekTheme();
  const accent = isDanger ? colors.error : colors.primary;
  const onAccent = isDanger ? colors.onError : colors.onPrimary;
  const isFilled = mode === 'contained';
  const ink = disabled ? colors.onSurfaceDisabled : isFilled ? onAccent : accent;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={() => onPress()}
      borderless
      style={[
        styles.button,
        mode === 'text' && styles.bare,
        isFilled && { backgroundColor: disabled ? colors.surfaceDisabled : accent },
        mode === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <Glyph name={icon} color={ink} size={20} />}
        <Text variant="titleMedium" style={[styles.text, { color: ink }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: TOUCH_TARGET / 2,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: 6,
  },
  bare: { paddingHorizontal: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  text: { flexShrink: 1, textAlign: 'center' },
});
