import { StyleSheet, View } from 'react-native';
import type { LayoutCopy } from '../../types';
import { listOffcuts } from '../../utils/cutSteps';
import { getStockNoun } from '../../utils/jobs';
import { formatCount } from '../../utils/text';
import { Icon, Text, useAnnouncement } from '../components';
import { DrawingCard } from '../drawing/DrawingCard';
import { LayoutDrawing } from '../drawing/LayoutDrawing';
import type { OpenLayout } from '../layout/LayoutGate';
import { describeStock, formatCopyName } from '../layout/wording';

interface FinishedCardProps extends OpenLayout {
  copyIndex: number;
  nextCopy: LayoutCopy | null;
  isTextBesideDrawing: boolean;
  maxDrawingHeight: number;
  spoiledPlacementIndexes: number[];
}

/** Takes the place of the current step when no step is open, and says which stock to fetch next. */
export function FinishedCard(props: FinishedCardProps) {
  const { report, reportLayout, format } = props;
  const offcutCount = listOffcuts(reportLayout).length;
  const parts = formatCount(reportLayout.layout.placements.length, 'part');
  const offcuts = offcutCount > 0 ? ` and ${formatCount(offcutCount, 'offcut')}` : '';
  const title = getTitle(props);
  useAnnouncement(title);
  const drawing = (
    <LayoutDrawing
      source={reportLayout}
      partsById={report.partsById}
      format={format}
      maxHeight={props.maxDrawingHeight}
      spoiledPlacementIndexes={props.spoiledPlacementIndexes}
    />
  );
  return (
    <DrawingCard drawing={drawing} isTextBesideDrawing={props.isTextBesideDrawing}>
      <View style={styles.titleRow}>
        <Icon name="check-circle" color="success" size={32} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>
        This {getStockNoun(reportLayout.stock)} gives {parts}
        {offcuts}.
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.next}>
        {describeNextCopy(props)}
      </Text>
    </DrawingCard>
  );
}

function getTitle({ reportLayout, copyIndex, nextCopy }: FinishedCardProps): string {
  const { layout, layoutNumber } = reportLayout;
  if (layout.cuts.length === 0) return 'No cuts needed';
  if (nextCopy === null) return 'The whole plan is cut';
  const name =
    layout.repeatCount > 1 ? formatCopyName(reportLayout, copyIndex) : `Layout ${layoutNumber}`;
  return `${name} is cut`;
}

function describeNextCopy({ report, reportLayout, format, nextCopy }: FinishedCardProps): string {
  const next = report.layouts.find(layout => layout.id === nextCopy?.layoutId);
  if (!next) {
    const hasOffcuts = report.materials.some(material => material.offcuts.length > 0);
    return hasOffcuts ? 'Save the offcuts to your rack from Results.' : 'No cuts are left.';
  }
  return next === reportLayout
    ? `Next: the same cuts on another ${getStockNoun(next.stock)}.`
    : `Next: Layout ${next.layoutNumber}, on ${describeStock(next, format)}.`;
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4, marginBottom: 8 },
  title: { flex: 1 },
  next: { marginTop: 4 },
});
