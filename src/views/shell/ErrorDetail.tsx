import { StyleSheet } from 'react-native';
import { Text } from '../components';

/** The technical cause of a failure, which the user can copy into a report. */
export function ErrorDetail({ detail }: { detail: string }) {
  return (
    <Text selectable variant="caption" color="textSecondary" style={styles.detail}>
      {detail}
    </Text>
  );
}

const styles = StyleSheet.create({ detail: { marginTop: 8, textAlign: 'center' } });
