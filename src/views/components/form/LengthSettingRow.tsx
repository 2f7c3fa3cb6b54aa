import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LengthFormat } from '../../../types';
import { formatLength, formatLengthInput } from '../../../utils/length';
import { Text } from '../Text';
import { useIsLargeText } from '../windowSize';
import { parseLengthDraft, type ParseLength } from './draftFields';
import { FieldProblem } from './FieldFrame';
import { LengthField, LengthFieldGroup } from './LengthField';

const FIELD_WIDTH = 112;

interface LengthSettingRowProps {
  label: string;
  description: string;
  valueMm: number;
  format: LengthFormat;
  parseText: ParseLength;
  onChange: (valueMm: number) => void;
  children?: ReactNode;
}

/**
 * A length that is applied as it is typed. While the text is invalid, the value from before the
 * edit holds, so that typing "25" as a kerf does not leave "2" behind. The text is read once:
 * change `key` to show another `format`.
 */
export function LengthSettingRow({
  label,
  description,
  valueMm,
  format,
  parseText,
  onChange,
  children,
}: LengthSettingRowProps) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(() => formatLengthInput(valueMm, format));
  const [valueBeforeEditMm, setValueBeforeEditMm] = useState(valueMm);
  const [isFocused, setIsFocused] = useState(false);
  const length = parseLengthDraft(text, valueBeforeEditMm, format, parseText);
  const isIncomplete = isFocused && /(^|[-/.,])$/.test(text);
  const isInvalid = !length.isValid && !isIncomplete;

  function changeText(newText: string) {
    setText(newText);
    const newLength = parseLengthDraft(newText, valueBeforeEditMm, format, parseText);
    onChange(newLength.isValid ? newLength.value : valueBeforeEditMm);
  }

  return (
    <View style={styles.container}>
      <LengthFieldGroup>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text weight="semiBold">{label}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          <LengthField
            label={label}
            isLabelHidden
            isInvalid={isInvalid}
            format={format}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              setValueBeforeEditMm(valueMm);
            }}
            returnKeyType="done"
            selectTextOnFocus
            style={
              isLargeText ? styles.fullWidthField : { width: FIELD_WIDTH * Math.max(1, fontScale) }
            }
          />
        </View>
        {isInvalid && (
          <View style={styles.problem}>
            <FieldProblem
              problem={`${length.problem}. It stays at ${formatLength(valueMm, format)}.`}
            />
          </View>
        )}
      </LengthFieldGroup>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: 14, paddingVertical: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  fullWidthField: { width: '100%' },
  problem: { marginTop: 6 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
