import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { CORNER, GAP, GUTTER, useTrekTheme } from './theme';

interface PanelProps {
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The app's one card. */
export function Panel({ title, onPress, label, style, children }: PanelProps): ReactElement {
  const { colors } = useTrekTheme();
  const card = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];
  const content = (
    <View style={styles.content}>
      {title && (
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
  if (!onPress) return <View style={[card, style]}>{content}</View>;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      style={[card, style]}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, borderWidth: 1 },
  content: { padding: GUTTER, gap: GAP },
});
