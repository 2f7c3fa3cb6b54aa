import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { DisplayFormat } from '../../../types';
import { sumBy } from '../../../utils/collections';
import { formatLongLength } from '../../../utils/length';
import { formatMoney } from '../../../utils/money';
import { formatMaterialAmount, formatPercent, type MaterialReport } from '../../../utils/report';
import { formatCount, formatInteger } from '../../../utils/text';
import { Text } from '../../components';
import { useTheme, type ColorName } from '../../theme';
import { USAGE_COLORS } from './UsageBar';

/** The narrowest windows, in points at the default text size, that hold three and two columns. */
const THREE_COLUMN_WIDTH = 360;
const TWO_COLUMN_WIDTH = 300;
/** A longer cost fits the first of three columns only in a wide window. */
const MAX_THREE_COLUMN_COST_LENGTH = 8;
const WIDE_WINDOW_WIDTH = 560;

const THREE_COLUMN_STYLES = [
  { width: '27%' },
  { width: '48%', paddingRight: 8 },
  { width: '25%' },
] as const;
const TWO_COLUMN_STYLES = [{ width: '40%' }, { width: '60%' }] as const;
/** Each figure is a row, with its value opposite its label. */
const ONE_COLUMN_STYLES = [
  {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
] as const;

interface Figure {
  label: string;
  value: string;
  /** The figure's colour in the usage bar. */
  color?: ColorName;
}

interface SummaryFiguresProps {
  materialReport: MaterialReport;
  format: DisplayFormat;
}

function formatCost({ stockCostMinor }: MaterialReport, format: DisplayFormat): string {
  return stockCostMinor === null ? 'No price' : formatMoney(stockCostMinor, format);
}

function getColumnStyles(windowWidth: number, cost: string): readonly ViewStyle[] {
  if (windowWidth < TWO_COLUMN_WIDTH) return ONE_COLUMN_STYLES;
  const minWidth =
    cost.length > MAX_THREE_COLUMN_COST_LENGTH ? WIDE_WINDOW_WIDTH : THREE_COLUMN_WIDTH;
  return windowWidth >= minWidth ? THREE_COLUMN_STYLES : TWO_COLUMN_STYLES;
}

/** In reading order, with the long values (offcuts and banding) in the wide second column. */
function listFigures(
  materialReport: MaterialReport,
  format: DisplayFormat,
  columnCount: number,
): Figure[] {
  const { job, offcuts, offcutArea, wasteArea, banding } = materialReport;
  const offcutAmount = formatMaterialAmount(offcutArea, job.kind, format);
  const edgeCount = sumBy(banding, total => total.edgeCount);
  const bandingLength = formatLongLength(
    sumBy(banding, total => total.lengthMm),
    format,
  );
  const figures: Figure[] = [
    {
      label: 'Yield',
      value: formatPercent(materialReport.yieldPercent),
      color: USAGE_COLORS.parts,
    },
    {
      label: 'Offcuts',
      value: offcuts.length > 0 ? `${formatInteger(offcuts.length)} · ${offcutAmount}` : 'None',
      color: USAGE_COLORS.offcuts,
    },
    {
      label: 'Waste',
      value: formatMaterialAmount(wasteArea, job.kind, format),
      color: USAGE_COLORS.waste,
    },
    {
      label: 'Cost',
      value: formatCost(materialReport, format),
    },
    { label: 'Cuts', value: formatInteger(materialReport.cutCount) },
  ];
  if (job.kind === 'sheet') {
    const value = edgeCount > 0 ? `${bandingLength} · ${formatCount(edgeCount, 'edge')}` : 'None';
    figures.splice(columnCount === 2 ? 3 : 4, 0, { label: 'Banding', value });
  }
  return figures;
}

export function SummaryFigures({ materialReport, format }: SummaryFiguresProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnStyles = getColumnStyles(width / fontScale, formatCost(materialReport, format));
  return (
    <View style={styles.grid}>
      {listFigures(materialReport, format, columnStyles.length).map(
        ({ label, value, color }, index) => (
          <View key={label} accessible style={columnStyles[index % columnStyles.length]}>
            <View style={styles.label}>
              {color && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
            <Text weight="semiBold" style={styles.value}>
              {value}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5, marginRight: 'auto' },
  value: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
