import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';

export interface ListPoint {
  text: string;
  detail?: string;
}

interface PointListProps {
  title: string;
  icon: GlyphName;
  points: readonly ListPoint[];
}

export function PointList({ title, icon, points }: PointListProps): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <Panel title={title}>
      <View role="list" style={styles.list}>
        {points.map(({ text, detail }) => (
          <View key={text} role="listitem" style={styles.point}>
            <Glyph name={icon} color={colors.primary} size={20} />
            <View style={styles.words}>
              <Text variant="bodyMedium">{text}</Text>
              {detail && (
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                  {detail}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  point: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
