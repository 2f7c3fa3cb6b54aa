import { useController, useFormContext } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { LengthFormat } from '../../../types';
import { MAX_QUANTITY } from '../../../utils/limits';
import { parseQuantity } from '../../../utils/validation';
import { IconButton } from '../IconButton';
import { SegmentedControl, type Segment } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { LengthField } from './LengthField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText'> {
  /** The key of the field in the draft. */
  name: string;
  /** The field that the keyboard's return key moves to. */
  nextName?: string;
}

function useTextBinding(name: string, nextName: string | undefined) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const nextFieldProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextName && setFocus(nextName),
  } as const;
  return {
    ref: (input: TextInput | null) => field.ref(input),
    value: field.value,
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    problem: fieldState.error?.message,
    ...(nextName === undefined ? ({ returnKeyType: 'done' } as const) : nextFieldProps),
  };
}

export function FormTextField({ name, nextName, ...props }: FormFieldProps) {
  return <TextField {...useTextBinding(name, nextName)} {...props} />;
}

export function FormLengthField({
  name,
  nextName,
  ...props
}: FormFieldProps & { format: LengthFormat }) {
  return <LengthField {...useTextBinding(name, nextName)} {...props} />;
}

export function FormCountField({ name, nextName, ...props }: FormFieldProps) {
  const binding = useTextBinding(name, nextName);

  function changeCount(step: number) {
    const count = parseQuantity(binding.value);
    const newCount = count.isValid ? count.value + step : 1;
    binding.onChangeText(String(Math.min(MAX_QUANTITY, Math.max(1, newCount))));
  }

  const noun = props.label.toLowerCase();
  return (
    <TextField
      isFigure
      keyboardType="number-pad"
      selectTextOnFocus
      leading={<IconButton icon="minus" label={`Lower ${noun}`} onPress={() => changeCount(-1)} />}
      trailing={<IconButton icon="plus" label={`Raise ${noun}`} onPress={() => changeCount(1)} />}
      {...binding}
      {...props}
    />
  );
}

interface FormChoiceFieldProps<Value> {
  name: string;
  label: string;
  hint?: string;
  segments: readonly Segment<Value>[];
}

export function FormChoiceField<Value>({
  name,
  label,
  hint,
  segments,
}: FormChoiceFieldProps<Value>) {
  const { field } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl
        label={label}
        segments={segments}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
