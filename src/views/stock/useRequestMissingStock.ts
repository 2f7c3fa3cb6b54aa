import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import { selectParts } from '../../store/parts/partsSlice';
import { selectAvailableStock, selectDisplayFormat } from '../../store/projects/projectSelectors';
import { formatMaterialName, formatSize } from '../../utils/length';
import { listCommonStockSizes, type StockSize } from '../../utils/stockSizes';
import { formatCount } from '../../utils/text';
import { useOverlay } from '../components';
import { buildStockGroups } from './stockGroups';
import { useStockActions } from './useStockActions';

/**
 * Returns a function that asks for a stock size for each material that has parts but no stock.
 * It resolves with whether the optimization should go ahead.
 */
export function useRequestMissingStock(projectId: string): () => Promise<boolean> {
  const navigation = useNavigation();
  const store = useAppStore();
  const { showMenu } = useOverlay();
  const { addCommonSize } = useStockActions(projectId);

  return async () => {
    const state = store.getState();
    const format = selectDisplayFormat(state, projectId);
    const groups = buildStockGroups(
      selectParts(state, projectId),
      selectAvailableStock(state, projectId),
      selectMaterialsById(state),
    );
    for (const { material, partCount } of groups.filter(group => group.items.length === 0)) {
      const choice = await showMenu<StockSize | 'other' | 'skip'>({
        title: `Stock for ${formatMaterialName(material, format)}`,
        message: `Pick the size to cut ${formatCount(partCount, 'part')} from. You can change it under Stock.`,
        options: [
          ...listCommonStockSizes(material.kind, format.units).map(size => ({
            value: size,
            label: formatSize(size.lengthMm, size.widthMm, format),
            icon: 'plus' as const,
          })),
          { value: 'other', label: 'Another size', icon: 'pencil-outline' },
          { value: 'skip', label: 'Leave these parts out', icon: 'debug-step-over' },
        ],
      });
      if (choice === null) return false;
      if (choice === 'other') {
        navigation.navigate('StockForm', { projectId, materialId: material.id });
        return false;
      }
      if (choice !== 'skip') addCommonSize(material, choice);
    }
    return true;
  };
}
