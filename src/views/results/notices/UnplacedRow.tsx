import { StyleSheet, View } from 'react-native';
import type { LengthFormat } from '../../../types';
import { sumBy } from '../../../utils/collections';
import { describeUnplacedPart } from '../../../utils/jobs';
import { formatMaterialName } from '../../../utils/length';
import type { MaterialReport, Report, ReportUnplacedPart } from '../../../utils/report';
import { formatCount, formatInteger, formatPartLabel } from '../../../utils/text';
import { Button, CardSegment, Notice, PartSwatch, Text } from '../../components';
import type { ProjectTab } from '../../project/projectTab';
import { useUnplacedFixes } from './useUnplacedFixes';

export function UnplacedHeading({ partCount }: { partCount: number }) {
  const title = `${formatCount(partCount, 'part')} ${partCount === 1 ? 'is' : 'are'} not in this plan`;
  return (
    <CardSegment isFirst isLast={false}>
      <Notice tone="warning" icon="alert-outline" title={title} style={styles.heading} />
    </CardSegment>
  );
}

interface UnplacedRowProps {
  report: Report;
  materialReport: MaterialReport;
  /** All of the material's parts when it has no stock, and otherwise one. */
  parts: ReportUnplacedPart[];
  format: LengthFormat;
  onShowTab: (tab: ProjectTab) => void;
}

function getTitle({ report, materialReport, parts, format }: UnplacedRowProps): string {
  const [{ partId, reason, quantity }] = parts;
  const part = report.partsById[partId];
  if (reason === 'no-stock') {
    const partCount = formatCount(
      sumBy(parts, entry => entry.quantity),
      'part',
    );
    return `${partCount} in ${formatMaterialName(materialReport.material, format)}`;
  }
  if (reason === 'stock-ran-out') {
    return `${formatPartLabel(part)}: ${formatInteger(quantity)} of ${formatInteger(part.quantity)} left out`;
  }
  return `${formatPartLabel(part)} doesn’t fit`;
}

export function UnplacedRow(props: UnplacedRowProps) {
  const { report, materialReport, parts, format, onShowTab } = props;
  const [{ partId, reason }] = parts;
  const part = report.partsById[partId];
  const title = getTitle(props);
  const fixes = useUnplacedFixes(part, reason, materialReport, onShowTab);

  return (
    <View style={styles.row}>
      <View style={styles.titleRow}>
        {reason !== 'no-stock' && <PartSwatch part={part} />}
        <Text weight="semiBold" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {describeUnplacedPart(reason, part, materialReport.job, format)}
      </Text>
      <View style={styles.fixes}>
        {fixes.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            variant="outlined"
            size="small"
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { borderRadius: 0, paddingVertical: 12 },
  row: { gap: 8, padding: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
