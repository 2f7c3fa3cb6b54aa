import { StyleSheet, View } from 'react-native';
import type { MaterialReport } from '../../../utils/report';
import { useTheme, type ColorName } from '../../theme';

export const USAGE_COLORS = {
  parts: 'success',
  offcuts: 'hatch',
  waste: 'border',
} as const satisfies Record<string, ColorName>;

/** Shows how the stock divides into parts, offcuts and waste. The figures below say the same. */
export function UsageBar({ materialReport }: { materialReport: MaterialReport }) {
  const { colors } = useTheme();
  const { partArea, offcutArea, wasteArea, stockArea } = materialReport;
  const segments = [
    { color: USAGE_COLORS.parts, area: partArea },
    { color: USAGE_COLORS.offcuts, area: offcutArea },
    { color: USAGE_COLORS.waste, area: wasteArea },
  ].filter(({ area }) => area > 0);
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ color, area }) => (
        <View
          key={color}
          style={{ flex: (100 * area) / stockArea, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
});
