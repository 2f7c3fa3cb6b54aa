import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMaterials } from '../../store/materials/materialsSlice';
import { createMaterial } from '../../store/materials/materialThunks';
import type { LengthFormat, Material, MaterialKind } from '../../types';
import { formatMaterialName } from '../../utils/length';
import { isSameMaterial, listCommonMaterials } from '../../utils/materials';
import { SelectField, useOverlay } from '../components';
import { KIND_LABELS } from './materialDraft';
import { MaterialSwatch } from './MaterialSwatch';
import { RecordPicker, type PickerEntry } from './RecordPicker';
import { useCreatedRecord } from './useCreatedRecord';

interface FormMaterialFieldProps {
  /** The draft field that holds the material's id, or an empty string. */
  name: string;
  format: LengthFormat;
  onSelect?: (material: Material) => void;
}

export function FormMaterialField({ name, format, onSelect }: FormMaterialFieldProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showOverlay } = useOverlay();
  const { field, fieldState } = useController({ name });
  const materials = useAppSelector(selectMaterials);
  const awaitCreation = useCreatedRecord(materials);
  const selectedMaterial = materials.find(material => material.id === field.value);

  function selectMaterial(material: Material) {
    field.onChange(material.id);
    onSelect?.(material);
  }

  function listCommonEntries(kind: MaterialKind): PickerEntry[] {
    return listCommonMaterials(format.units)
      .filter(values => values.kind === kind)
      .filter(values => !materials.some(material => isSameMaterial(material, values)))
      .map(values => ({
        label: formatMaterialName(values, format),
        swatch: <MaterialSwatch material={values} />,
        isSelected: false,
        onSelect: () => selectMaterial(dispatch(createMaterial(values))),
      }));
  }

  async function openPicker() {
    const ownEntries = materials.map(material => ({
      label: formatMaterialName(material, format),
      description: KIND_LABELS[material.kind],
      swatch: <MaterialSwatch material={material} />,
      isSelected: material === selectedMaterial,
      onSelect: () => selectMaterial(material),
      onEdit: () => navigation.navigate('MaterialForm', { format, materialId: material.id }),
    }));
    const runHandler = await showOverlay<() => void>(close => (
      <RecordPicker
        title="Material"
        sections={[
          { title: 'Your materials', entries: ownEntries },
          { title: 'Common sheets', entries: listCommonEntries('sheet') },
          { title: 'Common lengths', entries: listCommonEntries('linear') },
        ]}
        createLabel="New material"
        onCreate={() => {
          awaitCreation(selectMaterial);
          navigation.navigate('MaterialForm', { format });
        }}
        onClose={close}
      />
    ));
    runHandler?.();
  }

  return (
    <SelectField
      label="Material"
      value={selectedMaterial ? formatMaterialName(selectedMaterial, format) : null}
      placeholder="Choose a material"
      problem={fieldState.error?.message}
      onPress={openPicker}
    />
  );
}
