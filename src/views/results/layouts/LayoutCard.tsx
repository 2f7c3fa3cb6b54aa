import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LengthFormat } from '../../../types';
import { formatSize } from '../../../utils/length';
import {
  describeRecutSource,
  formatPercent,
  listRecutsOfCopy,
  type Report,
  type ReportLayout,
} from '../../../utils/report';
import { formatCount, formatInteger, formatPartLabel } from '../../../utils/text';
import { ActionRow, Icon, RowCard, Tag, Text, Touchable } from '../../components';
import { LayoutDrawing } from '../../drawing/LayoutDrawing';
import { useRecut } from '../useRecut';
import { LayoutProgress } from './LayoutProgress';

interface LayoutCardProps {
  report: Report;
  layout: ReportLayout;
  format: LengthFormat;
  /** False when the heading above already states the size. */
  hasStockSize: boolean;
}

function describeStock(layout: ReportLayout, report: Report, format: LengthFormat): string {
  const { stock } = layout;
  const origin = describeRecutSource(layout, report) ?? (stock.isOffcut && 'Offcut from your rack');
  const size = formatSize(stock.lengthMm, stock.widthMm, format);
  return origin ? `${origin} · ${size}` : size;
}

function UndoRecutRow({ report, layout }: Pick<LayoutCardProps, 'report' | 'layout'>) {
  const { undoRecut } = useRecut(report.project.id);
  const part = report.partsById[layout.layout.placements[0].partId];
  return (
    <ActionRow
      label={`Undo recut of ${formatPartLabel(part)}`}
      icon="undo"
      shouldIgnoreDoubleTap
      onPress={() => undoRecut(layout.id)}
    />
  );
}

export const LayoutCard = memo(function LayoutCardContent(props: LayoutCardProps) {
  const { report, layout, format, hasStockSize } = props;
  const navigation = useNavigation();
  const projectId = report.project.id;
  const { repeatCount, cuts } = layout.layout;
  const title = `Layout ${layout.layoutNumber}`;
  const figures = `${formatCount(cuts.length, 'cut')} · ${formatPercent(layout.yieldPercent)}`;
  // A plan that is out of date because a recut lost its rack offcut is current again after Undo.
  const canUndoRecut =
    layout.recut !== null && (report.isCurrent || layout.recut.source.kind === 'rack-offcut');
  // One drawing stands for every copy, so it can mark a spoiled piece only when there is one copy.
  const spoiledPlacementIndexes = useMemo(
    () =>
      listRecutsOfCopy(repeatCount === 1 ? report.recuts : [], {
        layoutId: layout.id,
        copyIndex: 0,
      }).map(recut => recut.spoiledPiece.placementIndex),
    [report.recuts, layout.id, repeatCount],
  );

  return (
    <RowCard>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('SheetView', { projectId, layoutId: layout.id })}
      >
        <View>
          <View style={styles.row}>
            <View style={styles.header}>
              <View style={styles.row}>
                <Text weight="semiBold">{title}</Text>
                <Tag label={`×${formatInteger(repeatCount)}`} />
              </View>
              <Text variant="secondary" color="textSecondary" style={styles.figures}>
                {figures}
              </Text>
            </View>
            <Icon name="chevron-right" color="textSecondary" />
          </View>
          {hasStockSize && (
            <Text variant="secondary" color="textSecondary">
              {describeStock(layout, report, format)}
            </Text>
          )}
        </View>
        <LayoutDrawing
          source={layout}
          partsById={report.partsById}
          format={format}
          spoiledPlacementIndexes={spoiledPlacementIndexes}
        />
        <LayoutProgress projectId={projectId} layout={layout} />
      </Touchable>
      {canUndoRecut && <UndoRecutRow report={report} layout={layout} />}
    </RowCard>
  );
});

const styles = StyleSheet.create({
  body: { gap: 10, padding: 14, paddingTop: 12 },
  header: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  figures: { flexShrink: 1 },
});
