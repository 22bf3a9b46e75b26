import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text, TouchableRipple } from 'react-native-paper';
import { countText } from '@core/format/figures';
import type { TrekRoute } from '@core/pack/route';
import { gradeText } from '@core/planning/routeFacts';
import { ActionButton } from '@ui/ActionButton';
import { Glyph } from '@ui/Glyph';
import { CORNER, GAP, TOUCH_TARGET, useTrekTheme } from '@ui/theme';

interface RoutePickerProps {
  chosen: TrekRoute;
  routes: readonly TrekRoute[];
  /** The route's colour in the chart. */
  color: string;
  onChoose: (route: TrekRoute) => void;
}

export function RoutePicker({ chosen, routes, color, onChoose }: RoutePickerProps): ReactElement {
  const { colors, textScale } = useTrekTheme();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const option = (route: TrekRoute): ReactElement => (
    <TouchableRipple
      role="radio"
      aria-checked={route === chosen}
      onPress={() => {
        close();
        onChoose(route);
      }}
    >
      <View style={styles.option}>
        <Glyph
          name={route === chosen ? 'radiobox-marked' : 'radiobox-blank'}
          color={colors.primary}
        />
        <View style={styles.words}>
          <Text variant="titleMedium">{route.name}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {countText(route.days, 'day')} · {gradeText(route.difficulty)}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
  const look = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`Change ${chosen.name}`}
        borderless
        onPress={() => setOpen(true)}
        style={[styles.picker, look, { flexBasis: 120 * textScale }]}
      >
        <View style={styles.face}>
          <View style={styles.words}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="titleMedium">{chosen.name}</Text>
          </View>
          <Glyph name="chevron-down" color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <Portal>
        <Dialog visible={isOpen} onDismiss={close} style={styles.dialog}>
          <Dialog.Title>Choose a route</Dialog.Title>
          <FlatList
            role="radiogroup"
            aria-label="Routes"
            data={routes}
            extraData={chosen}
            renderItem={({ item }) => option(item)}
          />
          <Dialog.Actions style={styles.actions}>
            <View>
              <ActionButton onPress={close}>Cancel</ActionButton>
            </View>
          </Dialog.Actions>
        </Dialog>
      </Portal>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1, borderRadius: CORNER, borderWidth: 1 },
  face: { flexDirection: 'row', padding: GAP, paddingRight: 6, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  swatch: { width: 28, height: 5, borderRadius: 3, marginVertical: 6 },
  dialog: { maxHeight: '90%' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 24,
    paddingVertical: 6,
  },
  actions: { paddingBottom: 8, flexGrow: 0 },
});
