import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { distanceText, heightText } from '@core/format/figures';
import type { Reading } from '@core/profile/reading';
import { useHeightUnit } from '@state/settings';
import { GlyphButton } from '@ui/GlyphButton';
import { CORNER, useTrekTheme } from '@ui/theme';

interface ReadoutProps {
  reading: Reading;
  /** Undefined at that end of the route. */
  onBack?: () => void;
  onOn?: () => void;
}

/** Above the chart, clear of the finger. Its buttons do for gloves and screen readers what a drag does. */
export function Readout({ reading, onBack, onOn }: ReadoutProps): ReactElement {
  const { colors, fonts, textScale } = useTrekTheme();
  const unit = useHeightUnit();
  const isStacked = textScale > 1.3;
  const words = (
    <View testID="profile-readout" accessible aria-live="polite" style={styles.words}>
      <Text variant="titleMedium" style={styles.line}>
        {reading.place}
      </Text>
      <Text variant="bodyMedium" style={styles.line}>
        Day {reading.dayNo} · {distanceText(reading.alongM)} ·{' '}
        <Text style={{ fontFamily: fonts.titleLarge.fontFamily }}>
          {heightText(reading.heightM, unit)}
        </Text>
      </Text>
    </View>
  );
  return (
    <View style={[styles.readout, { backgroundColor: colors.background }]}>
      {isStacked && words}
      <View style={styles.row}>
        <GlyphButton
          icon="chevron-left"
          label="Previous place"
          disabled={!onBack}
          onPress={() => onBack?.()}
        />
        {!isStacked && words}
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
  readout: { borderRadius: CORNER - 4, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { flexShrink: 1, flexGrow: 1 },
  line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
