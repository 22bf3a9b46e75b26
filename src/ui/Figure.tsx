import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT_FAMILIES, useTrekTheme } from './theme';

interface FigureProps {
  label: string;
  value: string;
  isSmall?: boolean;
}

export function Figure({ label, value, isSmall }: FigureProps): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View accessible style={styles.figure}>
      <Text variant="labelSmall" style={[styles.label, { color: colors.onSurfaceVariant }]}>
        {label}
      </Text>
      <Text variant={isSmall ? 'titleMedium' : 'titleLarge'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** Figures side by side, wrapping when they do not fit. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
  value: { fontFamily: FONT_FAMILIES.bold, fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 8 },
});
