import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useTrekTheme } from '@ui/theme';

export function SectionTitle({ title, hint }: { title: string; hint: string }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 6 } });
