import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { GAP, TOUCH_TARGET, useTrekTheme } from './theme';

const TITLE = 'Share usage counts';
const PROMISE =
  'Tells our own server which features you used this month and whether downloads and imports worked, with no ID, no position, nothing you typed and nothing from Safety.';

interface ConsentSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: Paper's own is 20 dp tall, and cannot sit inside another control. */
export function ConsentSwitch({ isOn, onChange }: ConsentSwitchProps): ReactElement {
  const { colors } = useTrekTheme();
  const track = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <View>
      <TouchableRipple
        role="switch"
        aria-label={TITLE}
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
      >
        <View style={styles.row}>
          <Text variant="titleMedium" style={styles.title}>
            {TITLE}
          </Text>
          <View style={[styles.track, track]}>
            <View
              style={[
                isOn ? styles.thumbOn : styles.thumbOff,
                { backgroundColor: isOn ? colors.onPrimary : colors.outline },
              ]}
            />
          </View>
        </View>
      </TouchableRipple>
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {PROMISE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TOUCH_TARGET },
  title: { flex: 1 },
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  thumbOff: { width: 16, height: 16, borderRadius: 8, marginLeft: 6 },
  thumbOn: { width: 24, height: 24, borderRadius: 12, marginLeft: 22 },
});
