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
  Button,
  FieldRow,
  FormLengthField,
  FormScreen,
  FormTextField,
  getFineFormat,
  LengthFieldGroup,
  Text,
  useDraftForm,
  useFormExit,
} from '../components';
import { createBandTypeDraft, parseBandTypeDraft } from './bandTypeDraft';
import { DeleteRecordButton } from './DeleteRecordButton';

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
  const exit = useFormExit();

  const saveBandType = form.handleSubmit(fields =>
    exit.commitAndExit(() => {
      const values = { ...fields, thicknessMm: fields.thicknessMm ?? 0, currency };
      if (stored) {
        dispatch(updateBandType(stored.id, values));
      } else {
        dispatch(createBandType(values));
      }
    }),
  );

  return (
    <FormScreen
      title={stored ? 'Edit band type' : 'New band type'}
      form={form}
      exit={exit}
      headerAction={
        stored && (
          <DeleteRecordButton
            noun="band type"
            name={stored.name}
            onDelete={() => dispatch(deleteBandType(stored.id))}
            onDeleted={exit.commitAndExit}
          />
        )
      }
      buttons={<Button label="Save" isStretched onPress={saveBandType} />}
    >
      <FormTextField
        name="name"
        nextName="thicknessMm"
        label="Name"
        placeholder="For example, Maple veneer"
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!stored}
      />
      <LengthFieldGroup>
        <FieldRow>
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
        </FieldRow>
      </LengthFieldGroup>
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
    </FormScreen>
  );
}
