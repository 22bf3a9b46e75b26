import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { GAP, GUTTER, useTrekTheme } from './theme';

interface EmptyPromptProps {
  icon: GlyphName;
  title: string;
  children: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyPrompt({ icon, title, children, action }: EmptyPromptProps): ReactElement {
  const { colors, isLargeText } = useTrekTheme();
  return (
    <View style={[styles.prompt, !isLargeText && styles.roomy]}>
      {!isLargeText && (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Glyph name={icon} color={colors.onPrimaryContainer} size={36} />
        </View>
      )}
      <Text variant="titleLarge" style={styles.centred}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[styles.centred, { color: colors.onSurfaceVariant }]}>
        {children}
      </Text>
      {action && (
        <ActionButton mode="contained" onPress={action.onPress}>
          {action.label}
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: GAP },
  roomy: { paddingHorizontal: GUTTER, paddingVertical: 40 },
  disc: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
