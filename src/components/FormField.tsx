import { createContext, useContext } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { problemText } from '../i18n/phrases';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import TextBox, { type TextBoxProps } from './TextBox';

interface Props<Values extends FieldValues, Output> extends Omit<TextBoxProps, 'style'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** For a narrow field whose row shows the message instead. */
  hideError?: boolean;
  onLeave?: (text: string) => void;
  /** Called for each change while the field shows an error. */
  onCorrect?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What Enter does in a one-line field, in the forms short enough to be saved by it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** A labelled text field of a form, with its error below. */
export default function FormField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { control, name, hideError, onLeave, onCorrect, style, ...box } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const submit = useContext(SubmitContext);
  const message = fieldState.error?.message;
  return (
    <FieldLabel label={box.label} style={style}>
      <TextBox
        ref={ref}
        value={value}
        invalid={fieldState.invalid}
        onChangeText={(text) => {
          onChange(text);
          // Asked afresh, since the error may be newer than this render.
          if (control.getFieldState(name).invalid) onCorrect?.();
        }}
        onSubmitEditing={submit}
        onBlur={() => {
          onBlur();
          onLeave?.(value);
        }}
        {...box}
      />
      {message !== undefined && !hideError && <FieldError text={problemText(t, message)} />}
    </FieldLabel>
  );
}
