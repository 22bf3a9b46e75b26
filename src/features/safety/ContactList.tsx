import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { diallingUrl, EMERGENCY_CONTACTS, type EmergencyContact } from '@core/safety/contacts';
import { useConnection } from '@state/connection';
import { AskDialog } from '@ui/AskDialog';
import { Glyph } from '@ui/Glyph';
import { Panel } from '@ui/Panel';
import { GAP, useTrekTheme } from '@ui/theme';
import { CopyButton } from './CopyButton';
import { useLargeText } from './useLargeText';

const OBSTACLES = {
  offline: 'The phone has no data connection. A call may still go through.',
  noDialler: 'The dialler did not open. Ring this number from any phone.',
};

interface HeldCall {
  contact: EmergencyContact;
  obstacle: keyof typeof OBSTACLES;
}

export function ContactList(): ReactElement {
  const { colors, isLargeText } = useTrekTheme();
  const largeText = useLargeText();
  const isOffline = useConnection((connection) => connection.kind === 'none');
  const [held, setHeld] = useState<HeldCall | null>(null);

  function dial(contact: EmergencyContact): void {
    openURL(diallingUrl(contact.number)).catch(() => setHeld({ contact, obstacle: 'noDialler' }));
  }

  return (
    <>
      <Text style={largeText}>For a helicopter, ring your insurer’s 24-hour line first.</Text>
      {EMERGENCY_CONTACTS.map((contact) => (
        <Panel
          key={contact.id}
          onPress={() => (isOffline ? setHeld({ contact, obstacle: 'offline' }) : dial(contact))}
        >
          <View style={styles.row}>
            <View style={styles.words}>
              <Text style={largeText}>{contact.label}</Text>
              <Text variant="titleLarge">{contact.number}</Text>
              {contact.note !== '' && <Text variant="bodyLarge">{contact.note}</Text>}
            </View>
            <Glyph name="phone" color={colors.primary} size={28} />
          </View>
        </Panel>
      ))}
      {held && (
        <AskDialog
          title={held.contact.label}
          confirmLabel="Try calling anyway"
          cancelLabel="Close"
          onConfirm={() => dial(held.contact)}
          onCancel={() => setHeld(null)}
        >
          <Text
            selectable
            variant={isLargeText ? 'titleMedium' : 'headlineSmall'}
            style={styles.number}
          >
            {held.contact.number}
          </Text>
          <CopyButton text={held.contact.number} />
          {/* Last, or in large text it would push the number out of sight. */}
          <Text variant={isLargeText ? 'bodyMedium' : 'bodyLarge'}>{OBSTACLES[held.obstacle]}</Text>
        </AskDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginVertical: -4 },
  words: { flex: 1 },
  number: { textAlign: 'center' },
});
