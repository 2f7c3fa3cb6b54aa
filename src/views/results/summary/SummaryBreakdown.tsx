import { View } from 'react-native';
import type { DisplayFormat } from '../../../types';
import { sumBy } from '../../../utils/collections';
import { formatBandTypeName, formatLongLength, formatSize } from '../../../utils/length';
import { formatMoney } from '../../../utils/money';
import { formatStockCount, type MaterialReport } from '../../../utils/report';
import { formatCount } from '../../../utils/text';
import { Text } from '../../components';
import { createThemedStyles, RADII } from '../../theme';

interface BreakdownLine {
  label: string;
  amount: string;
  costMinor: number | null;
}

interface SummaryBreakdownProps {
  materialReport: MaterialReport;
  format: DisplayFormat;
}

/** Omits any line that would repeat the card's heading or `SummaryFigures`. */
function listLines(
  { job, layouts, newStock, rackOffcutsUsed, banding }: MaterialReport,
  format: DisplayFormat,
): BreakdownLine[] {
  const lines: BreakdownLine[] = [];
  if (newStock.length > 1) {
    for (const { stock, count, costMinor } of newStock) {
      const label = formatSize(stock.lengthMm, stock.widthMm, format);
      lines.push({ label, amount: formatStockCount(count, job.kind), costMinor });
    }
  }
  if (rackOffcutsUsed.length > 0) {
    const amount = formatCount(
      sumBy(rackOffcutsUsed, usage => usage.count),
      'offcut',
    );
    lines.push({ label: 'From your rack', amount, costMinor: null });
  }
  const recutCount = layouts.filter(({ recut }) => recut !== null).length;
  if (recutCount > 0) {
    const amount = formatCount(recutCount, 'piece');
    lines.push({ label: 'Spoiled and recut', amount, costMinor: null });
  }
  if (banding.some(({ bandType }) => bandType !== null)) {
    for (const { bandType, lengthMm, costMinor } of banding) {
      const label = formatBandTypeName(bandType, format);
      lines.push({ label, amount: formatLongLength(lengthMm, format), costMinor });
    }
  }
  return lines;
}

export function SummaryBreakdown({ materialReport, format }: SummaryBreakdownProps) {
  const styles = useStyles();
  const lines = listLines(materialReport, format);
  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={styles.breakdown}>
      {lines.map(({ label, amount, costMinor }, index) => (
        <View key={index} accessible style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.text}>
            {label}
          </Text>
          <Text variant="secondary" weight="medium" style={styles.text}>
            {costMinor === null ? amount : `${amount} · ${formatMoney(costMinor, format)}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  breakdown: {
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.tag,
    backgroundColor: colors.background,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
}));
