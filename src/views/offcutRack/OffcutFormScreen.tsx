import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import { selectRackOffcuts } from '../../store/offcuts/offcutsSlice';
import { addOffcut } from '../../store/offcuts/offcutThunks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import type { RootState } from '../../store/types';
import type { Material } from '../../types';
import { getDefaultStockGrain } from '../../utils/materials';
import {
  FormChoiceField,
  FormScreen,
  FormSizeFields,
  Text,
  useDraftForm,
  useFormExit,
} from '../components';
import { FormMaterialField } from '../materials/FormMaterialField';
import { STOCK_GRAIN_SEGMENTS } from '../stock/stockLabels';
import { createPieceDraft, parsePieceDraft } from '../stockForm/pieceDraft';

/** Offcuts are usually entered a material at a time, so the form starts with the latest one's. */
function selectInitialMaterial(state: RootState): Material | undefined {
  const [latestOffcut] = [...selectRackOffcuts(state)].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return latestOffcut && selectMaterialsById(state)[latestOffcut.materialId];
}

export function OffcutFormScreen() {
  const { dispatch, getState } = useAppStore();
  const format = useAppSelector(state => selectDisplayFormat(state, null));
  const materialsById = useAppSelector(selectMaterialsById);
  const [initialMaterial] = useState(() => selectInitialMaterial(getState()));

  const form = useDraftForm(createPieceDraft(undefined, initialMaterial, format), draft =>
    parsePieceDraft(draft, undefined, materialsById[draft.materialId], format),
  );
  const exit = useFormExit();
  const materialId = useWatch({ control: form.control, name: 'materialId' });
  const isLinear = materialsById[materialId]?.kind === 'linear';

  const saveOffcut = form.handleSubmit(values =>
    exit.commitAndExit(() => {
      dispatch(addOffcut(values));
    }),
  );

  return (
    <FormScreen title="Add offcut" form={form} exit={exit} onSave={saveOffcut}>
      <FormMaterialField
        name="materialId"
        format={format}
        onSelect={material => form.setValue('grain', getDefaultStockGrain(material))}
      />
      <FormSizeFields format={format} isLinear={isLinear} />
      {!isLinear && <FormChoiceField name="grain" label="Grain" segments={STOCK_GRAIN_SEGMENTS} />}
      <Text variant="secondary" color="textSecondary">
        Measure the clean, square part of the piece. An offcut is not trimmed again when it is used.
      </Text>
    </FormScreen>
  );
}
