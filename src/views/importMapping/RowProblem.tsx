import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { InvalidRow } from '../../services/import';
import { Icon, Text } from '../components';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../theme';

export function RowProblem({ row, style }: { row: InvalidRow; style?: StyleProp<ViewStyle> }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineHeight = TYPOGRAPHY.secondary.lineHeight * fontScale;
  return (
    <View style={[styles.problem, style]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle-outline" color="error" size={16} />
      </View>
      <Text variant="secondary" weight="medium" color="error" style={styles.text}>
        {`Row ${row.lineNumber}: ${row.problem}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: 4, marginTop: 2 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
