import { StyleSheet, View } from 'react-native';
import type { LengthFormat } from '../../types';
import { describeEdge, type CutStep } from '../../utils/cutSteps';
import { estimateTextWidth } from '../../utils/diagram';
import { formatLengthValue } from '../../utils/length';
import { Text } from '../components';
import { useMeasuredSize } from '../drawing/useMeasuredSize';
import { TYPOGRAPHY } from '../theme';

/** The width kept free for the words beside the figure. */
const NOTE_WIDTH = 72;

/** The size to set, as large as the card's width allows. */
export function Measurement({ step, format }: { step: CutStep; format: LengthFormat }) {
  const [size, measureSize] = useMeasuredSize();
  const value = formatLengthValue(step.sizeMm, format);
  const unit = format.units === 'mm' ? ' mm' : '';
  const unitWidth = estimateTextWidth(unit, TYPOGRAPHY.heading.fontSize);
  const availableWidth = (size?.width ?? Infinity) - unitWidth - NOTE_WIDTH;
  const fontSize = Math.min(
    TYPOGRAPHY.measurement.fontSize,
    Math.floor(availableWidth / estimateTextWidth(value, 1)),
  );
  return (
    <View onLayout={measureSize} style={styles.row}>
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
        style={styles.note}
      >
        {step.kind === 'trim' ? 'size after\ntrimming' : `from the\n${describeEdge(step)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // On a phone, the line height of a nested text applies to the whole line.
  unit: { lineHeight: TYPOGRAPHY.measurement.lineHeight },
  note: { flex: 1, textAlign: 'right' },
});
