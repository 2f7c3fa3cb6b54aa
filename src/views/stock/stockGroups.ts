import type { Material, Part, StockItem } from '../../types';
import { groupBy, sumBy } from '../../utils/collections';

export interface StockGroup {
  material: Material;
  items: StockItem[];
  partCount: number;
}

/** One group for each material that has parts or stock, with new stock before offcuts. */
export function buildStockGroups(
  parts: Part[],
  stock: StockItem[],
  materialsById: Record<string, Material>,
): StockGroup[] {
  const partsByMaterial = groupBy(parts, part => part.materialId);
  const stockByMaterial = groupBy(stock, item => item.materialId);
  return [...new Set([...partsByMaterial.keys(), ...stockByMaterial.keys()])].map(materialId => {
    const items = stockByMaterial.get(materialId) ?? [];
    return {
      material: materialsById[materialId],
      items: [
        ...items.filter(item => item.offcutId === null),
        ...items.filter(item => item.offcutId !== null),
      ],
      partCount: sumBy(partsByMaterial.get(materialId) ?? [], part => part.quantity),
    };
  });
}
