import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelperText, Text, TextInput, type TextInputProps } from 'react-native-paper';
import { CORNER, useTrekTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps extends Omit<TextInputProps, 'error' | 'label' | 'mode'> {
  label: string;
  hint?: string;
  error?: string;
}

/**
 * A text input with its label above and its error, or else its hint, below. Paper's floating label
 * is cut short in large text.
 */
export function Field({ label, hint, error, style, ...input }: FieldProps): ReactElement {
  const { colors, fonts } = useTrekTheme();
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[{ fontSize: fonts.bodyLarge.fontSize, backgroundColor: colors.surface }, style]}
        {...input}
      />
      {note !== undefined && (
        <HelperText
          type={error ? 'error' : 'info'}
          role={error ? 'alert' : undefined}
          padding="none"
          maxFontSizeMultiplier={0}
          style={fonts.bodyMedium}
        >
          {note}
        </HelperText>
      )}
    </View>
  );
}

/** Screen readers skip it, since the control below has the same name. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="labelLarge" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: 4 }, outline: { borderRadius: CORNER } });
