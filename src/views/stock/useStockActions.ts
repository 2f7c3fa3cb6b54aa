import { useAppDispatch } from '../../store/hooks';
import { addStockItem, deleteStockItem, restoreStockItem } from '../../store/stock/stockThunks';
import type { Material, StockItem } from '../../types';
import { getDefaultStockGrain } from '../../utils/materials';
import type { StockSize } from '../../utils/stockSizes';
import { showProblem, showToast } from '../components';

interface StockActions {
  /** Adds an unlimited supply without a price. */
  addCommonSize(material: Material, size: StockSize): void;
  deleteItem(item: StockItem): void;
}

export function useStockActions(projectId: string): StockActions {
  const dispatch = useAppDispatch();
  return {
    addCommonSize(material, size) {
      const grain = getDefaultStockGrain(material);
      const values = { ...size, materialId: material.id, grain, count: null, priceMinor: null };
      dispatch(addStockItem(projectId, values));
    },
    deleteItem(item) {
      const deletedItem = dispatch(deleteStockItem(projectId, item.id));
      if (deletedItem === null) return;
      showToast(item.offcutId === null ? 'Stock deleted' : 'Offcut returned to the rack', {
        action: {
          label: 'Undo',
          onPress: () => showProblem(dispatch(restoreStockItem(deletedItem))),
        },
      });
    },
  };
}
