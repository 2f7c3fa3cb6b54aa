import { StyleSheet } from 'react-native';
import type { ShoppingTotal } from '../../utils/shoppingList';
import { Card, Text } from '../components';

export function TotalCard({ total }: { total: ShoppingTotal }) {
  return (
    <Card isPadded style={styles.card}>
      <Text variant="secondary" color="textSecondary">
        {total.label}
      </Text>
      <Text variant={total.amount === null ? 'heading' : 'title'}>
        {total.amount ?? 'No prices yet'}
      </Text>
      {total.note !== null && (
        <Text variant="secondary" color={total.amount === null ? 'textSecondary' : 'warning'}>
          {total.note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
