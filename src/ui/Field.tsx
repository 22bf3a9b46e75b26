import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { useTrekTheme } from './theme';

interface FieldProps extends Omit<TextInputProps, 'error' | 'label' | 'mode'> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled text input, with its error, or else its hint, below it. */
export function Field({ label, hint, error, style, ...input }: FieldProps): ReactElement {
  const { colors, fonts } = useTrekTheme();
  const note = error ?? hint;
  return (
    <View>
      <TextInput
        mode="flat"
        label={label}
        aria-label={label}
        error={error !== undefined}
        style={[{ fontSize: fonts.bodyLarge.fontSize, backgroundColor: colors.surface }, style]}
        {...input}
      />
      {note !== undefined && (
        <HelperText
          type={error ? 'error' : 'info'}
          role={error ? 'alert' : undefined}
          maxFontSizeMultiplier={0}
          style={fonts.bodyMedium}
        >
          {note}
        </HelperText>
      )}
    </View>
  );
}
