import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { GAP, GUTTER, TOUCH_TARGET, useTrekTheme } from '@ui/theme';

interface LinkRowProps {
  symbol: ReactElement;
  title: string;
  detail?: string;
  trailingIcon?: GlyphName;
  isExpanded?: boolean;
  onPress: () => void;
}

/** A row of a card's list, pressed from edge to edge. */
export function LinkRow(props: LinkRowProps): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <TouchableRipple
      role="button"
      aria-expanded={props.isExpanded}
      onPress={props.onPress}
      style={styles.edges}
    >
      <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
        {props.symbol}
        <View style={styles.words}>
          <Text variant="titleMedium">{props.title}</Text>
          {props.detail && (
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
              {props.detail}
            </Text>
          )}
        </View>
        <Glyph name={props.trailingIcon ?? 'chevron-right'} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  edges: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
