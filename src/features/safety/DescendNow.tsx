import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DESCEND_NOW_ACTION, DESCEND_NOW_SIGNS } from '@core/safety/articles';
import { ActionButton } from '@ui/ActionButton';
import { CORNER, FONT_FAMILIES, GAP, GUTTER } from '@ui/theme';
import { useTone } from '@ui/tone';
import { useLargeText } from './useLargeText';

export function DescendNow(): ReactElement {
  const { fill, ink } = useTone('danger');
  const text = [useLargeText(), { color: ink }];
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Text role="heading" variant="headlineSmall" style={{ color: ink }}>
        Descend now
      </Text>
      <View style={styles.signs}>
        <Text style={text}>if anyone is:</Text>
        {DESCEND_NOW_SIGNS.map((sign) => (
          <View key={sign} style={styles.sign}>
            <Text aria-hidden style={text}>
              •
            </Text>
            <Text style={[text, styles.words]}>{sign}</Text>
          </View>
        ))}
      </View>
      <Text style={[text, styles.action]}>{DESCEND_NOW_ACTION}</Text>
      <View style={styles.buttons}>
        <ActionButton
          mode="contained"
          isDanger
          style={styles.button}
          onPress={() => router.navigate('/help/rescue')}
        >
          Get rescue
        </ActionButton>
        <ActionButton
          mode="contained"
          isDanger
          icon="phone"
          style={styles.button}
          onPress={() => router.navigate('/help/contacts')}
        >
          Contacts
        </ActionButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, gap: GAP, borderRadius: CORNER },
  signs: { gap: 2, marginTop: -GAP },
  sign: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
  action: { fontFamily: FONT_FAMILIES.bold },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
