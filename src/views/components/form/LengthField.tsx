import { createContext, useContext, useEffect, useId, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import type { LengthFormat } from '../../../types';
import { FractionKeys } from './FractionKeys';
import { FractionKeyTargetContext } from './fractionKeyTarget';
import { TextField, type TextFieldProps } from './TextField';

const GroupIdContext = createContext('');

/** Shows the fraction keys beneath `children` once one of their length fields has had focus. */
export function LengthFieldGroup({ children }: { children: ReactNode }) {
  const groupId = useId();
  const { target } = useContext(FractionKeyTargetContext);
  return (
    <View>
      <GroupIdContext value={groupId}>{children}</GroupIdContext>
      {target?.groupId === groupId && <FractionKeys onEditText={target.editText} />}
    </View>
  );
}

export interface LengthFieldProps extends Omit<TextFieldProps, 'ref'> {
  format: LengthFormat;
  value: string;
  onChangeText: (text: string) => void;
  ref?: (input: TextInput | null) => void;
}

/** Requires a `LengthFieldGroup` inside a `FormBody`. */
export function LengthField({ format, onFocus, ref, ...props }: LengthFieldProps) {
  const groupId = useContext(GroupIdContext);
  const { setTarget } = useContext(FractionKeyTargetContext);
  const input = useRef<TextInput>(null);
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  function editText(transformText: (text: string) => string) {
    input.current?.focus();
    latestProps.current.onChangeText(transformText(latestProps.current.value));
  }

  const hasTypedUnit = /[a-z"']$/i.test(props.value.trim()) || props.value.endsWith('″');
  const projectUnit = format.units === 'mm' ? 'mm' : 'in';
  return (
    <TextField
      ref={instance => {
        input.current = instance;
        ref?.(instance);
      }}
      isFigure
      keyboardType="decimal-pad"
      autoCorrect={false}
      suffix={hasTypedUnit ? undefined : projectUnit}
      onFocus={() => {
        setTarget({ groupId, editText });
        onFocus?.();
      }}
      {...props}
    />
  );
}
