import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { useTrekTheme } from '@ui/theme';
import { useIsCramped } from './useIsCramped';

export interface RemarkProps {
  icon: GlyphName;
  text: string;
  isCaution?: boolean;
}

/** One line that qualifies the figures beside it. */
export function Remark({ icon, text, isCaution }: RemarkProps): ReactElement {
  const { colors } = useTrekTheme();
  const isCramped = useIsCramped();
  const color = isCaution ? colors.tertiary : colors.onSurfaceVariant;
  return (
    <View style={styles.row}>
      {!isCramped && <Glyph name={icon} color={color} size={18} />}
      <Text variant={isCaution ? 'titleSmall' : 'bodyMedium'} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
