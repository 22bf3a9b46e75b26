import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { dayText } from '@core/format/calendar';
import { FieldLabel } from '../Field';
import { Glyph } from '../Glyph';
import { Panel } from '../Panel';
import { GAP, useTrekTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { DaySheet } from './DaySheet';

interface DayFieldProps {
  day: string;
  /** Later days cannot be picked. */
  latest?: string;
  error?: string;
  onPick: (day: string) => void;
}

export function DayField({ day, latest, error, onPick }: DayFieldProps): ReactElement {
  const { colors } = useTrekTheme();
  const [isPicking, setPicking] = useState(false);
  useAnnouncement(error);
  return (
    <View>
      <FieldLabel>Date</FieldLabel>
      <Panel
        style={{ borderColor: colors.outline }}
        label={`Date, ${dayText(day)}`}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      >
        <View style={styles.row}>
          <Text variant="bodyLarge" style={styles.words}>
            {dayText(day)}
          </Text>
          <Glyph name="calendar-outline" color={colors.primary} size={24} />
        </View>
      </Panel>
      {error && (
        <Text role="alert" variant="bodyMedium" style={[styles.error, { color: colors.error }]}>
          {error}
        </Text>
      )}
      {isPicking && (
        <DaySheet
          day={day}
          latest={latest}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            if (picked !== day) onPick(picked);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1 },
  error: { paddingVertical: 4 },
});
