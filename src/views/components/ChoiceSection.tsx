import { StyleSheet } from 'react-native';
import { SectionHeader } from './SectionHeader';
import { SegmentedControl, type Segment } from './SegmentedControl';
import { Text } from './Text';

export interface Choice<Value> extends Segment<Value> {
  /** Shown beneath the control while this choice is selected. */
  explanation?: string;
}

interface ChoiceSectionProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSection<Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceSectionProps<Value>) {
  const explanation = choices.find(choice => choice.value === value)?.explanation;
  return (
    <>
      <SectionHeader title={title} />
      <SegmentedControl label={title} segments={choices} value={value} onChange={onChange} />
      {explanation !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.explanation}>
          {explanation}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ explanation: { marginTop: 6, paddingHorizontal: 2 } });
