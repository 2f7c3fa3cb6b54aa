import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { InvalidRow } from '../../services/import';
import { Icon, Text } from '../components';

export function RowProblem({ row, style }: { row: InvalidRow; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.problem, style]}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
