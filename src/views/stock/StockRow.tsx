import { useNavigation } from '@react-navigation/native';
import type { DisplayFormat, StockItem } from '../../types';
import { formatSize } from '../../utils/length';
import { STOCK_GRAIN_LABELS } from '../../utils/materials';
import { formatMoney } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import { IconButton, ListRow, StockSwatch, Tag, Text } from '../components';
import { useStockActions } from './useStockActions';

export function StockRow({ item, format }: { item: StockItem; format: DisplayFormat }) {
  const navigation = useNavigation();
  const { deleteItem } = useStockActions(item.projectId);
  const title = formatSize(item.lengthMm, item.widthMm, format);
  const swatch = (
    <StockSwatch
      lengthMm={item.lengthMm}
      widthMm={item.widthMm}
      grain={item.grain}
      isOffcut={item.offcutId !== null}
    />
  );

  if (item.offcutId !== null) {
    return (
      <ListRow
        leading={swatch}
        title={title}
        subtitle="From your rack"
        trailing={<Tag label="Offcut" tone="success" />}
        action={
          <IconButton
            icon="close"
            label={`Return ${title} to the rack`}
            color="textSecondary"
            shouldIgnoreDoubleTap
            onPress={() => deleteItem(item)}
          />
        }
      />
    );
  }

  const supply = item.count === null ? 'Unlimited' : `${formatInteger(item.count)} in stock`;
  return (
    <ListRow
      leading={swatch}
      title={title}
      subtitle={item.widthMm === null ? supply : `${supply} · ${STOCK_GRAIN_LABELS[item.grain]}`}
      trailing={
        item.priceMinor !== null && (
          <Text weight="semiBold">{formatMoney(item.priceMinor, format)}</Text>
        )
      }
      onPress={() =>
        navigation.navigate('StockForm', { projectId: item.projectId, stockItemId: item.id })
      }
    />
  );
}
