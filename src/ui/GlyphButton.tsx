import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { GlyphName } from './Glyph';
import { TOUCH_TARGET } from './theme';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GlyphButton(props: GlyphButtonProps): ReactElement {
  return (
    <IconButton
      icon={props.icon}
      accessibilityLabel={props.label}
      iconColor={props.color}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.button, props.style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
