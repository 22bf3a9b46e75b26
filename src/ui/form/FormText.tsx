import { use, useRef, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { characterCount, MAX_CHARACTERS } from '@core/input/characters';
import { Field } from '../Field';
import { KeepInView } from './FormScroll';

interface FormTextProps<Draft extends FieldValues, Saved> extends Omit<
  ComponentProps<typeof Field>,
  'error' | 'onFocus'
> {
  control: Control<Draft, unknown, Saved>;
  name: FieldPath<Draft>;
  /** Shows how much of the character limit is used. `maxLength` would cut a paste short unseen. */
  isCounted?: boolean;
  onFocus?: () => void;
}

export function FormText<Draft extends FieldValues, Saved>(
  props: FormTextProps<Draft, Saved>,
): ReactElement {
  const { control, name, isCounted, hint, onFocus, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const keepInView = use(KeepInView);
  const box = useRef<View>(null);
  return (
    <View ref={box} collapsable={false}>
      <Field
        {...input}
        ref={ref}
        value={value}
        autoComplete="off"
        hint={isCounted ? `${characterCount(value)} of ${MAX_CHARACTERS} characters` : hint}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onFocus={() => {
          keepInView(box.current);
          onFocus?.();
        }}
        onBlur={() => {
          keepInView(null);
          onBlur();
        }}
      />
    </View>
  );
}
