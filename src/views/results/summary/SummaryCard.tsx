import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayFormat } from '../../../types';
import { STOCK_NOUNS } from '../../../utils/jobs';
import { formatMaterialName } from '../../../utils/length';
import { formatStockCount, type MaterialReport, type Report } from '../../../utils/report';
import { ActionRow, Button, Notice, RowCard, Text } from '../../components';
import type { ProjectTab } from '../../project/projectTab';
import { BadgeTag } from '../BadgeTag';
import { useOptimize } from '../useOptimize';
import { SaveOffcutsRow } from './SaveOffcutsRow';
import { SummaryBreakdown } from './SummaryBreakdown';
import { SummaryFigures } from './SummaryFigures';
import { UsageBar } from './UsageBar';

interface SummaryCardProps {
  report: Report;
  materialReport: MaterialReport;
  format: DisplayFormat;
  onShowTab: (tab: ProjectTab) => void;
}

export const SummaryCard = memo(function SummaryCardContent({
  report,
  materialReport,
  format,
  onShowTab,
}: SummaryCardProps) {
  const { material, job, plan, newStockCount, badge, offcuts, rackOffcutsUsed } = materialReport;
  const { startOptimization } = useOptimize(report.project.id);
  const materialName = formatMaterialName(material, format);
  const noun = STOCK_NOUNS[job.kind];
  const hasStockChoice = job.stock.filter(stock => !stock.isOffcut).length > 1;
  const canImprove = plan.status === 'partial' && !plan.proof.isObjectiveProven;

  return (
    <RowCard>
      <View role="group" aria-label={`Summary of ${materialName}`} style={styles.body}>
        <View>
          <Text variant="secondary" color="textSecondary">
            {materialName}
          </Text>
          <View style={styles.headline}>
            <Text accessible role="heading" variant="title">
              {newStockCount > 0 ? formatStockCount(newStockCount, job.kind) : `No new ${noun}s`}
            </Text>
            {badge && <BadgeTag badge={badge} />}
          </View>
          {badge?.condition && (
            <Text variant="caption" color="textSecondary">
              {badge.isProven ? 'Proven' : 'The bound holds'} {badge.condition}
            </Text>
          )}
        </View>
        <UsageBar materialReport={materialReport} />
        <SummaryFigures materialReport={materialReport} format={format} />
        <SummaryBreakdown materialReport={materialReport} format={format} />
      </View>
      {hasStockChoice && plan.objective !== job.objective && (
        <Notice
          isPlain
          tone="warning"
          icon="tag-off-outline"
          title="Planned for least material"
          message={`You asked for the lowest cost, but not every ${noun} of this material has a price.`}
        >
          <Button
            label="Add prices"
            variant="outlined"
            size="small"
            onPress={() => onShowTab('stock')}
          />
        </Notice>
      )}
      {report.isCurrent && canImprove && (
        <ActionRow label="Search for a better plan" icon="magnify" onPress={startOptimization} />
      )}
      {report.isCurrent && (offcuts.length > 0 || rackOffcutsUsed.length > 0) && (
        <SaveOffcutsRow projectId={report.project.id} materialReport={materialReport} />
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create({
  body: { gap: 12, padding: 14 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});
