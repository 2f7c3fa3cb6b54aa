import type { Material } from '../../types';
import { getDefaultStockGrain } from '../../utils/materials';
import { listCommonStockSizes } from '../../utils/stockSizes';
import { StockSwatch } from '../components';

/** The most common stock of a material in miniature: a length, or a sheet with its grain. */
export function MaterialSwatch({ material }: { material: Omit<Material, 'id'> }) {
  const [size] = listCommonStockSizes(material.kind, 'mm');
  return <StockSwatch {...size} grain={getDefaultStockGrain(material)} isOffcut={false} />;
}
