import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { monthText } from '@core/format/calendar';
import type { ShownLayers } from '@core/mapView/wholeStyle';
import type { PackRegion } from '@core/pack/region';
import { track } from '@state/analytics/analytics';
import { useMapLayers } from '@state/mapView';
import { Glyph } from '@ui/Glyph';
import { GlyphButton } from '@ui/GlyphButton';
import { CORNER, GAP, GUTTER, TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { FLOATING } from './floating';
import { KeySymbol, MapKey, type KeySymbolName } from './MapKey';

interface LayerChoice {
  layer: keyof ShownLayers;
  label: string;
  symbol: KeySymbolName;
}

const CHOICES: LayerChoice[] = [
  { layer: 'trail', label: 'Trail', symbol: 'route' },
  { layer: 'teahouses', label: 'Teahouses', symbol: 'teahouse' },
  { layer: 'water', label: 'Water', symbol: 'tap' },
  { layer: 'passes', label: 'Passes', symbol: 'pass' },
];

function LayerToggle({ layer, label, symbol }: LayerChoice): ReactElement {
  const { colors, textScale } = useTrekTheme();
  const isOn = useMapLayers((shown) => shown[layer]);
  const ink = isOn ? colors.onPrimaryContainer : colors.onSurfaceVariant;
  const fill = isOn
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outline };
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      borderless
      onPress={() => {
        track('map_layer', { layer });
        useMapLayers.setState({ [layer]: !isOn });
      }}
      style={[styles.toggle, fill, { flexBasis: 155 * textScale }]}
    >
      <View style={styles.row}>
        <KeySymbol name={symbol} />
        <Text variant="titleSmall" style={[styles.fill, { color: ink }]}>
          {label}
        </Text>
        <Glyph name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'} color={ink} />
      </View>
    </TouchableRipple>
  );
}

interface LayersCardProps {
  region: PackRegion;
  onClose: () => void;
}

export function LayersCard({ region, onClose }: LayersCardProps): ReactElement {
  const { colors } = useTrekTheme();
  const maxHeight = useWindowDimensions().height * 0.56;
  const date = region.dataDate && `Map data of ${monthText(region.dataDate)}.`;
  return (
    <View style={[styles.card, FLOATING, { maxHeight, backgroundColor: colors.surface }]}>
      <View style={[styles.row, styles.header]}>
        <Text role="heading" variant="titleLarge" style={styles.fill}>
          Layers
        </Text>
        <GlyphButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.toggles}>
          {CHOICES.map((choice) => (
            <LayerToggle key={choice.layer} {...choice} />
          ))}
        </View>
        <MapKey />
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {['“c.” marks an estimated height.', date, ...region.credits].filter(Boolean).join('\n')}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: { paddingLeft: GUTTER, paddingRight: 4, paddingTop: 4 },
  content: { padding: GUTTER, paddingTop: 4, gap: GAP },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
