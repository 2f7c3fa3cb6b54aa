import { StyleSheet, View } from 'react-native';
import type { LengthFormat } from '../../types';
import { describeEdge, type CutStep } from '../../utils/cutSteps';
import { estimateTextWidth } from '../../utils/diagram';
import { formatLengthValue } from '../../utils/length';
import { Text } from '../components';
import { useMeasuredSize } from '../drawing/useMeasuredSize';
import { TYPOGRAPHY } from '../theme';

/** The width kept free for the words beside the figure. */
const NOTE_WIDTH = 80;

interface MeasurementProps {
  step: CutStep;
  format: LengthFormat;
  /** Gives the figure the whole width. */
  isNoteBelow: boolean;
}

/** The size to set, as large as the card's width allows. */
export function Measurement({ step, format, isNoteBelow }: MeasurementProps) {
  const [size, measureSize] = useMeasuredSize();
  const value = formatLengthValue(step.sizeMm, format);
  const unit = format.units === 'mm' ? ' mm' : '';
  const unitWidth = estimateTextWidth(unit, TYPOGRAPHY.heading.fontSize);
  const availableWidth = (size?.width ?? Infinity) - unitWidth - (isNoteBelow ? 0 : NOTE_WIDTH);
  const fontSize = Math.min(
    TYPOGRAPHY.measurement.fontSize,
    Math.floor(availableWidth / estimateTextWidth(value, 1)),
  );
  const noteLines =
    step.kind === 'trim' ? ['size after', 'trimming'] : ['from the', describeEdge(step)];
  return (
    <View onLayout={measureSize} style={!isNoteBelow && styles.row}>
      <Text
        testID="measurement"
        variant="measurement"
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {value}
        <Text variant="heading" color="textSecondary" allowFontScaling={false} style={styles.unit}>
          {unit}
        </Text>
      </Text>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={isNoteBelow ? styles.noteBelow : styles.noteBeside}
      >
        {noteLines.join(isNoteBelow ? ' ' : '\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // On a phone, the line height of a nested text applies to the whole line.
  unit: { lineHeight: TYPOGRAPHY.measurement.lineHeight },
  noteBelow: { marginTop: -6, marginBottom: 8 },
  noteBeside: { flex: 1, textAlign: 'right' },
});
