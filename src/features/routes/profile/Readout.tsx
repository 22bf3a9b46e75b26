import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { distanceText, heightText } from '@core/format/figures';
import type { Reading } from '@core/profile/reading';
import { useHeightUnit } from '@state/settings';
import { GlyphButton } from '@ui/GlyphButton';
import { CORNER, FONT_FAMILIES, useTrekTheme } from '@ui/theme';

interface ReadoutProps {
  reading: Reading;
  /** Undefined at that end of the route. */
  onBack?: () => void;
  onOn?: () => void;
}

/** Sits above the chart, clear of the finger. Its buttons serve gloves and screen readers. */
export function Readout({ reading, onBack, onOn }: ReadoutProps): ReactElement {
  const { colors } = useTrekTheme();
  const unit = useHeightUnit();
  return (
    <View
      testID="profile-readout"
      aria-live="polite"
      style={[styles.readout, { backgroundColor: colors.background }]}
    >
      <Text variant="titleMedium" style={styles.line}>
        {reading.place}
      </Text>
      <View style={styles.row}>
        <GlyphButton
          icon="chevron-left"
          label="Previous place"
          disabled={!onBack}
          onPress={() => onBack?.()}
        />
        <Text variant="bodyMedium" style={[styles.line, styles.figures]}>
          Day {reading.dayNo} · {distanceText(reading.alongM)} ·{' '}
          <Text style={styles.height}>{heightText(reading.heightM, unit)}</Text>
        </Text>
        <GlyphButton
          icon="chevron-right"
          label="Next place"
          disabled={!onOn}
          onPress={() => onOn?.()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { borderRadius: CORNER - 4, paddingTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -12, marginHorizontal: -4 },
  line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  figures: { flex: 1, paddingVertical: 12 },
  height: { fontFamily: FONT_FAMILIES.bold },
});
