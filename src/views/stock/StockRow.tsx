import { useNavigation } from '@react-navigation/native';
import type { DisplayFormat, StockItem } from '../../types';
import { formatSize } from '../../utils/length';
import { STOCK_GRAIN_LABELS } from '../../utils/materials';
import { formatMoney } from '../../utils/money';
import { formatInteger } from '../../utils/text';
import {
  IconButton,
  ListRow,
  StockSwatch,
  Tag,
  Text,
  useIsCompactWindow,
  useIsLargeText,
} from '../components';
import { useStockActions } from './useStockActions';

export function StockRow({ item, format }: { item: StockItem; format: DisplayFormat }) {
  const navigation = useNavigation();
  const { deleteItem } = useStockActions(item.projectId);
  // A compact window has no room beside the size.
  const hasTrailing = !useIsCompactWindow();
  const title = formatSize(item.lengthMm, item.widthMm, format);
  const swatch = !useIsLargeText() && (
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
        trailing={hasTrailing && <Tag label="Offcut" tone="success" />}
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
  const price = item.priceMinor !== null && formatMoney(item.priceMinor, format);
  const details = [
    !hasTrailing && price,
    supply,
    item.widthMm !== null && STOCK_GRAIN_LABELS[item.grain],
  ];
  return (
    <ListRow
      leading={swatch}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={hasTrailing && price && <Text weight="semiBold">{price}</Text>}
      onPress={() =>
        navigation.navigate('StockForm', { projectId: item.projectId, stockItemId: item.id })
      }
    />
  );
}
