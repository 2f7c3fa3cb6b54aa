import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components';
import { SCREEN_MARGIN } from '../theme';

interface DetailsPanelProps {
  swatch: ReactNode;
  title: string;
  lines: string[];
  /** A small button beside the title. */
  action?: ReactNode;
}

export function DetailsPanel({ swatch, title, lines, action }: DetailsPanelProps) {
  return (
    <View testID="details" aria-live="polite" style={styles.panel}>
      {swatch}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="semiBold" style={styles.title}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </View>
        {lines.map(line => (
          <Text key={line} variant="secondary" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SCREEN_MARGIN },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // The button keeps its full touch target without making the title's line taller.
  action: { maxWidth: '60%', marginVertical: -11, marginRight: -12, zIndex: 1 },
});
