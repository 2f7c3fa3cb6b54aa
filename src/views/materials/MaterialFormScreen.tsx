import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMaterials } from '../../store/materials/materialsSlice';
import {
  createMaterial,
  deleteMaterial,
  updateMaterial,
} from '../../store/materials/materialThunks';
import type { LengthFormat } from '../../types';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import {
  FormChoiceField,
  FormLengthField,
  FormTextField,
  getFineFormat,
  LengthFieldGroup,
  LengthFieldRow,
  Text,
  useDraftForm,
} from '../components';
import { createMaterialDraft, KIND_LABELS, parseMaterialDraft } from './materialDraft';
import { RecordFormScreen } from './RecordFormScreen';

const KIND_SEGMENTS = [
  { value: 'sheet', label: KIND_LABELS.sheet },
  { value: 'linear', label: KIND_LABELS.linear },
];

const GRAIN_SEGMENTS = [
  { value: true, label: 'Has grain' },
  { value: false, label: 'No grain' },
];

export function MaterialFormScreen({
  route,
}: StaticScreenProps<{ format: LengthFormat; materialId?: string }>) {
  const dispatch = useAppDispatch();
  const format = getFineFormat(route.params.format);
  const materials = useAppSelector(selectMaterials);
  const [stored] = useState(() => materials.find(({ id }) => id === route.params.materialId));
  const form = useDraftForm(createMaterialDraft(stored, format), draft =>
    parseMaterialDraft(draft, stored, materials, format),
  );
  const isSheet = useWatch({ control: form.control, name: 'kind' }) === 'sheet';

  return (
    <RecordFormScreen
      noun="material"
      stored={stored}
      form={form}
      onCreate={values => dispatch(createMaterial(values))}
      onUpdate={(id, values) => dispatch(updateMaterial(id, values))}
      onDelete={id => dispatch(deleteMaterial(id))}
    >
      <FormTextField
        name="name"
        nextName="thicknessMm"
        label="Name"
        placeholder={isSheet ? 'e.g. Plywood' : 'e.g. Oak batten'}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!stored}
      />
      {!stored && (
        <FormChoiceField
          name="kind"
          label="Comes in"
          hint="Boards, timber, pipe and bar are lengths: they are only cut across."
          segments={KIND_SEGMENTS}
        />
      )}
      <LengthFieldGroup>
        <FormLengthField
          name="thicknessMm"
          nextName="kerfMm"
          label="Thickness"
          placeholder="Optional"
          format={format}
        />
      </LengthFieldGroup>
      {isSheet && <FormChoiceField name="hasGrain" label="Surface" segments={GRAIN_SEGMENTS} />}
      <LengthFieldRow>
        <FormLengthField
          name="kerfMm"
          nextName="trimMm"
          label="Own kerf"
          placeholder="As project"
          format={format}
        />
        <FormLengthField name="trimMm" label="Own trim" placeholder="As project" format={format} />
      </LengthFieldRow>
      <Text variant="secondary" color="textSecondary">
        Set these only if this material is cut differently, such as glass with a kerf of 0. A
        material is shared by all your projects.
      </Text>
    </RecordFormScreen>
  );
}
