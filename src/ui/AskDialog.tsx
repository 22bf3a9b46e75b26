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
  const { colors, isLargeText } = useTrekTheme();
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
        <View style={[styles.dialog, margins, { backgroundColor: colors.elevation.level3 }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={isLargeText ? 0 : undefined}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant={isLargeText ? 'titleMedium' : 'titleLarge'}>
              {props.title}
            </Text>
            {props.message && (
              <Text variant={isLargeText ? 'bodyMedium' : 'bodyLarge'}>{props.message}</Text>
            )}
            {props.children}
          </ScrollView>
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
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: GUTTER },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420, borderRadius: 24 },
  content: { padding: 20, paddingBottom: 0, gap: GAP },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 20,
    paddingTop: GAP,
  },
});
