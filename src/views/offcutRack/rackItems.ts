import type { Material, Offcut } from '../../types';
import { groupBy, sumBy } from '../../utils/collections';
import { getStockArea } from '../../utils/report';

export type RackItem =
  | { type: 'header'; id: string; material: Material; offcutCount: number; area: number }
  | { type: 'offcut'; id: string; offcut: Offcut; isFirst: boolean; isLast: boolean };

/** Flattens the rack into list rows: a header per material, followed by its offcuts. */
export function buildRackItems(materials: Material[], offcuts: Offcut[]): RackItem[] {
  const offcutsByMaterialId = groupBy(offcuts, offcut => offcut.materialId);
  return materials.flatMap((material): RackItem[] => {
    const group = offcutsByMaterialId.get(material.id);
    if (!group) return [];
    const area = sumBy(group, getStockArea);
    const rows = group.map((offcut, index): RackItem => ({
      type: 'offcut',
      id: offcut.id,
      offcut,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return [
      { type: 'header', id: material.id, material, offcutCount: group.length, area },
      ...rows,
    ];
  });
}
