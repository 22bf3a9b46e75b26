import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from './ActionButton';
import { GAP, GUTTER, useTrekTheme } from './theme';

interface AskDialogProps {
  title: string;
  message?: string;
  /** Fields or notices below the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question, open for as long as it is rendered. Unlike Paper's Dialog it avoids the keyboard. */
export function AskDialog(props: AskDialogProps): ReactElement {
  const { colors } = useTrekTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER };
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, margins, { backgroundColor: colors.elevation.level3 }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {props.title}
          </Text>
          {props.message && <Text variant="bodyLarge">{props.message}</Text>}
          {props.children}
          <View style={styles.actions}>
            <ActionButton onPress={props.onCancel}>{props.cancelLabel ?? 'Cancel'}</ActionButton>
            <ActionButton
              mode="contained"
              isDanger={props.isDanger}
              disabled={props.isConfirmDisabled}
              onPress={props.onConfirm}
            >
              {props.confirmLabel}
            </ActionButton>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: GUTTER },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 420, borderRadius: 24 },
  content: { padding: 20, gap: GAP },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
