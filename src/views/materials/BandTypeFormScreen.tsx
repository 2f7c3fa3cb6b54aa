import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBandTypesById } from '../../store/materials/bandTypesSlice';
import {
  createBandType,
  deleteBandType,
  updateBandType,
} from '../../store/materials/materialThunks';
import type { BandType, DisplayFormat } from '../../types';
import { getBandPriceUnit } from '../../utils/bandPrice';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import {
  FormLengthField,
  FormTextField,
  getFineFormat,
  LengthFieldRow,
  Text,
  useDraftForm,
} from '../components';
import { createBandTypeDraft, parseBandTypeDraft } from './bandTypeDraft';
import { RecordFormScreen } from './RecordFormScreen';

export function BandTypeFormScreen({
  route,
}: StaticScreenProps<{ format: DisplayFormat; bandTypeId?: string }>) {
  const { format: projectFormat, bandTypeId } = route.params;
  const dispatch = useAppDispatch();
  const bandTypesById = useAppSelector(selectBandTypesById);
  const [stored] = useState<BandType | undefined>(() => bandTypesById[bandTypeId ?? '']);
  const isPriced = stored !== undefined && stored.pricePerMeterMinor !== null;
  const currency = isPriced ? stored.currency : projectFormat.currency;
  const format = getFineFormat({ ...projectFormat, currency });

  const form = useDraftForm(createBandTypeDraft(stored, format), draft =>
    parseBandTypeDraft(draft, stored, format),
  );

  return (
    <RecordFormScreen
      noun="band type"
      stored={stored}
      form={form}
      onCreate={values => dispatch(createBandType(values))}
      onUpdate={(id, values) => dispatch(updateBandType(id, values))}
      onDelete={id => dispatch(deleteBandType(id))}
    >
      <FormTextField
        name="name"
        nextName="thicknessMm"
        label="Name"
        placeholder="e.g. Oak veneer"
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!stored}
      />
      <LengthFieldRow>
        <FormLengthField
          name="thicknessMm"
          nextName="widthMm"
          label="Thickness"
          placeholder="0"
          format={format}
        />
        <FormLengthField
          name="widthMm"
          nextName="pricePerMeterMinor"
          label="Width"
          placeholder="Optional"
          format={format}
        />
      </LengthFieldRow>
      <FormTextField
        name="pricePerMeterMinor"
        label={`Price per ${getBandPriceUnit(format).name}`}
        placeholder="Optional"
        suffix={currency}
        hint={
          currency === projectFormat.currency
            ? undefined
            : `This project is in ${projectFormat.currency}, so it leaves this price out.`
        }
        keyboardType="decimal-pad"
        isFigure
      />
      <Text variant="secondary" color="textSecondary">
        Parts are sawn smaller by the thickness of each band, so that they end up at the size you
        entered. A band type is shared by all your projects.
      </Text>
    </RecordFormScreen>
  );
}
