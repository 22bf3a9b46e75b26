import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { phoneDay } from '@core/format/calendar';
import { noonOf } from '@core/input/pickerDay';
import { GlyphButton } from '../GlyphButton';
import { GUTTER, useTrekTheme } from '../theme';

registerTranslation('en', en);

const YEARS_AROUND = 5;

interface DaySheetProps {
  day: string;
  latest?: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

/** A calendar on which one tap picks the day. */
export function DaySheet({ day, latest, onPick, onClose }: DaySheetProps): ReactElement {
  const { colors } = useTrekTheme();
  const insets = useSafeAreaInsets();
  const date = noonOf(day);
  // The calendar counts its months from today, so its years must take in both.
  const years = [date.getFullYear(), new Date().getFullYear()];
  return (
    <Modal transparent statusBarTranslucent aria-label="Pick a date" onRequestClose={onClose}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}>
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.elevation.level3, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" style={styles.title}>
              Pick a date
            </Text>
            <GlyphButton icon="close" label="Close" onPress={onClose} />
          </View>
          <View style={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={date}
              startYear={Math.min(...years) - YEARS_AROUND}
              endYear={Math.max(...years) + 1}
              validRange={latest ? { endDate: noonOf(latest) } : undefined}
              onChange={(picked) => picked.date && onPick(phoneDay(picked.date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 8, paddingHorizontal: 4 },
  title: { flex: 1, paddingLeft: GUTTER },
  // Room for a month that spans six weeks.
  calendar: { height: 440, flexShrink: 1 },
});
