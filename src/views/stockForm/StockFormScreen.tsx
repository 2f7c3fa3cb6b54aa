import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLatestMaterial } from '../../store/materials/materialSelectors';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectStockItem, type StockValues } from '../../store/stock/stockSlice';
import { addStockItem, updateStockItem } from '../../store/stock/stockThunks';
import type { Material } from '../../types';
import { getDefaultStockGrain } from '../../utils/materials';
import { formatMoneyInput, parseMoney } from '../../utils/money';
import { acceptValue } from '../../utils/parsed';
import type { StockSize } from '../../utils/stockSizes';
import { parseQuantity } from '../../utils/validation';
import {
  createSizeDraft,
  FieldFrame,
  FormChoiceField,
  FormCountField,
  FormScreen,
  FormSizeFields,
  FormTextField,
  useDraftForm,
  useFormExit,
  type ParsedFields,
} from '../components';
import { FormMaterialField } from '../materials/FormMaterialField';
import { CommonSizeButtons } from '../stock/CommonSizeButtons';
import { STOCK_GRAIN_SEGMENTS } from '../stock/stockLabels';
import { useStockActions } from '../stock/useStockActions';
import { createPieceDraft, parsePieceDraft } from './pieceDraft';

const SUPPLY_SEGMENTS = [
  { value: true, label: 'Unlimited' },
  { value: false, label: 'A set number' },
];

export function StockFormScreen({
  route,
}: StaticScreenProps<{ projectId: string; stockItemId?: string; materialId?: string }>) {
  const { projectId, stockItemId = '' } = route.params;
  const { dispatch, getState } = useAppStore();
  const { deleteItem } = useStockActions(projectId);
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const materialsById = useAppSelector(selectMaterialsById);
  const [stored] = useState(() => selectStockItem(getState(), projectId, stockItemId));
  const initialMaterial: Material | undefined =
    materialsById[stored?.materialId ?? route.params.materialId ?? ''] ??
    selectLatestMaterial(getState(), projectId);

  const form = useDraftForm(
    {
      ...createPieceDraft(stored, initialMaterial, format),
      isUnlimited: (stored?.count ?? null) === null,
      count: String(stored?.count ?? 1),
      priceMinor: formatMoneyInput(stored?.priceMinor ?? null, format),
    },
    (draft): ParsedFields<StockValues> => ({
      ...parsePieceDraft(draft, stored, materialsById[draft.materialId], format),
      count: draft.isUnlimited ? acceptValue(null) : parseQuantity(draft.count),
      priceMinor: parseMoney(draft.priceMinor, format),
    }),
  );
  const exit = useFormExit();
  const [materialId, isUnlimited] = useWatch({
    control: form.control,
    name: ['materialId', 'isUnlimited'],
  });
  const kind = materialsById[materialId]?.kind ?? 'sheet';

  function fillSize(size: StockSize) {
    const { lengthMm, widthMm } = createSizeDraft(size, format);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('lengthMm', lengthMm, options);
    form.setValue('widthMm', widthMm, options);
  }

  const saveStockItem = form.handleSubmit(values =>
    exit.commitAndExit(() => {
      if (stored) {
        dispatch(updateStockItem(projectId, stored.id, values));
      } else {
        dispatch(addStockItem(projectId, values));
      }
    }),
  );

  return (
    <FormScreen
      title={stored ? 'Edit stock' : 'Add stock'}
      form={form}
      exit={exit}
      deleteAction={
        stored && {
          label: 'Delete stock',
          onPress: () => exit.commitAndExit(() => deleteItem(stored)),
        }
      }
      onSave={saveStockItem}
    >
      <FormMaterialField
        name="materialId"
        format={format}
        onSelect={material => form.setValue('grain', getDefaultStockGrain(material))}
      />
      <FormSizeFields format={format} isLinear={kind === 'linear'} nextName="priceMinor" />
      <FieldFrame label="Common sizes">
        <View style={styles.commonSizes}>
          <CommonSizeButtons kind={kind} format={format} onSelect={fillSize} />
        </View>
      </FieldFrame>
      {kind === 'sheet' && (
        <FormChoiceField name="grain" label="Grain" segments={STOCK_GRAIN_SEGMENTS} />
      )}
      <FormChoiceField name="isUnlimited" label="Supply" segments={SUPPLY_SEGMENTS} />
      {!isUnlimited && <FormCountField name="count" nextName="priceMinor" label="Count" />}
      <FormTextField
        name="priceMinor"
        label={kind === 'sheet' ? 'Price per sheet' : 'Price per length'}
        placeholder="Optional"
        suffix={format.currency}
        keyboardType="decimal-pad"
        isFigure
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  commonSizes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
