import { StyleSheet, View } from 'react-native';
import type { ShoppingLine } from '../../utils/shoppingList';
import { Icon, ROW_STYLE, StockSwatch, Text, Touchable, useIsCompactWindow } from '../components';

interface ShoppingRowProps {
  line: ShoppingLine;
  /** Omitted for stock that is already owned. */
  cost?: string;
  /** Opens the form that holds the price. */
  onEditPrice?: () => void;
}

export function ShoppingRow({ line, cost, onEditPrice }: ShoppingRowProps) {
  const isCompactWindow = useIsCompactWindow();
  const isPriced = line.costMinor !== null;
  const content = (
    <>
      {!isCompactWindow && (
        <View style={styles.swatch}>
          {line.stock ? (
            <StockSwatch {...line.stock} />
          ) : (
            <Icon name="tape-measure" size={30} color="textSecondary" />
          )}
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="header">{line.quantity}</Text>
          {cost !== undefined && isPriced && <Text weight="semiBold">{cost}</Text>}
          {cost !== undefined && !isPriced && (
            <Text
              variant="secondary"
              weight="semiBold"
              color={onEditPrice ? 'primary' : 'textSecondary'}
            >
              {onEditPrice ? 'Add price' : cost}
            </Text>
          )}
        </View>
        <Text variant="secondary">{line.name}</Text>
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary" style={styles.detail}>
            {line.detail}
          </Text>
          {line.unitPrice !== null && (
            <Text variant="secondary" color="textSecondary">
              {line.unitPrice}
            </Text>
          )}
        </View>
        {line.id === null && (
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            Give these edges a band type to price them.
          </Text>
        )}
      </View>
    </>
  );
  return onEditPrice ? (
    <Touchable accessibilityHint="Edits the price" onPress={onEditPrice} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: 12 },
  swatch: { width: 58, alignItems: 'center' },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  detail: { flexShrink: 1 },
  hint: { marginTop: 4 },
});
