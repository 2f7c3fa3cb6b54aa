import type { MaterialGroup } from '../../services/import';
import { useAppSelector } from '../../store/hooks';
import { selectMaterials } from '../../store/materials/materialsSlice';
import type { LengthFormat } from '../../types';
import { formatMaterialName } from '../../utils/length';
import { formatCount } from '../../utils/text';
import { useOverlay } from '../components';
import type { ImportDraft } from './useImportDraft';

const NEW_MATERIAL = 'new';

/** Returns a function that lets the user pick or name the material of a group of rows. */
export function useMaterialChoice(
  draft: ImportDraft,
  format: LengthFormat,
): (group: MaterialGroup) => Promise<void> {
  const { showMenu, requestName } = useOverlay();
  const materials = useAppSelector(selectMaterials);

  return async group => {
    const existingMaterials = materials.filter(material => material.kind === group.kind);
    const materialId =
      existingMaterials.length === 0
        ? NEW_MATERIAL
        : await showMenu({
            title: `Material for ${formatCount(group.rowCount, 'row')}`,
            selectedValue: group.isNew ? NEW_MATERIAL : group.material.id,
            options: [
              ...existingMaterials.map(material => ({
                value: material.id,
                label: formatMaterialName(material, format),
              })),
              { value: NEW_MATERIAL, label: 'New material…' },
            ],
          });
    if (materialId === NEW_MATERIAL) {
      const name = await requestName({
        title: 'New material',
        label: 'Name',
        confirmLabel: 'Use this name',
        initialName: group.name ?? undefined,
        placeholder: group.kind === 'sheet' ? 'Birch plywood' : 'Oak 45 × 20',
      });
      if (name !== null) draft.chooseMaterial(group.key, { name });
    } else if (materialId !== null) {
      draft.chooseMaterial(group.key, { materialId });
    }
  };
}
