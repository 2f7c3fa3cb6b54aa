import { StyleSheet, View } from 'react-native';
import { describeCutStep, describeEdge, listFreedParts, type CutStep } from '../../utils/cutSteps';
import { hasDistinctSawSize } from '../../utils/jobs';
import { formatCount, formatInteger } from '../../utils/text';
import { Text } from '../components';
import { DrawingCard } from '../drawing/DrawingCard';
import type { OpenLayout } from '../layout/LayoutGate';
import { describeStock, formatPartSizes } from '../layout/wording';
import { TYPOGRAPHY } from '../theme';
import { CutDrawing } from './CutDrawing';
import { Measurement } from './Measurement';

interface CurrentStepCardProps extends OpenLayout {
  step: CutStep;
  isTextBesideDrawing: boolean;
  maxDrawingHeight: number;
  spoiledPlacementIndexes: number[];
}

export function CurrentStepCard({
  isTextBesideDrawing,
  maxDrawingHeight,
  ...props
}: CurrentStepCardProps) {
  const { report, reportLayout, format, step } = props;
  const { action, object, gives, leaves } = describeCutStep(step, report.partsById, format);
  const heading = step.kind === 'trim' ? `Trim · ${describeEdge(step)}` : `${action} · ${object}`;
  const stepCount = reportLayout.layout.cuts.length;
  const undersizeParts = listFreedParts(step)
    .map(({ partId }) => report.partsById[partId])
    .filter(hasDistinctSawSize);
  const sentences = [
    step.stepNumber === 1 && `Start with ${describeStock(reportLayout, format)}.`,
    step.kind === 'trim' && !leaves
      ? 'The trim is waste.'
      : `Gives ${gives}${leaves ? ` and leaves ${leaves}` : ''}.`,
    ...new Set(undersizeParts.map(part => `${formatPartSizes(part, format)}.`)),
    describeMarking(step),
    describeSetting(step),
  ];
  return (
    <DrawingCard
      drawing={<CutDrawing {...props} maxHeight={maxDrawingHeight} />}
      isTextBesideDrawing={isTextBesideDrawing}
    >
      <View style={styles.headingRow}>
        <Text variant="secondary" weight="semiBold" color="primary" style={styles.heading}>
          {heading}
        </Text>
        <Text variant="secondary" color="textSecondary">
          Step {formatInteger(step.stepNumber)} of {formatInteger(stepCount)}
        </Text>
      </View>
      <Measurement step={step} format={format} isNoteBelow={isTextBesideDrawing} />
      <Text variant="secondary" color="textSecondary" style={styles.outcome}>
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </DrawingCard>
  );
}

function describeMarking({ gives, leaves }: CutStep): string | null {
  const names = [gives, leaves]
    .filter(outcome => outcome?.kind === 'workpiece')
    .map(workpiece => workpiece.name);
  if (names.length === 0) return null;
  return leaves ? `Mark ${names.join(' and ')} for later.` : 'Mark it for later.';
}

function describeSetting({ isSameSetting, sameSettingCountAhead }: CutStep): string | null {
  if (sameSettingCountAhead > 0) {
    return `Keep this setting for ${formatCount(sameSettingCountAhead, 'more cut')}.`;
  }
  return isSameSetting ? 'Last cut at this setting.' : null;
}

const styles = StyleSheet.create({
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  heading: { flexShrink: 1 },
  // Two lines are reserved, so that the list below does not move from one step to the next.
  outcome: { minHeight: 2 * TYPOGRAPHY.secondary.lineHeight },
});
