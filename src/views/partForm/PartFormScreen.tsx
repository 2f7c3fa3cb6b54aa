import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectBandTypesById } from '../../store/materials/bandTypesSlice';
import { selectLatestMaterial } from '../../store/materials/materialSelectors';
import { selectMaterialsById } from '../../store/materials/materialsSlice';
import { selectPart, selectParts } from '../../store/parts/partsSlice';
import { addPart, updatePart } from '../../store/parts/partThunks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectProject } from '../../store/projects/projectsSlice';
import type { RootState } from '../../store/types';
import type { Parsed, Part, PartValues, Project } from '../../types';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { getDefaultPartGrain } from '../../utils/materials';
import { formatPartLabel } from '../../utils/text';
import {
  FieldRow,
  FormChoiceField,
  FormCountField,
  FormScreen,
  FormSizeFields,
  FormTextField,
  showProblem,
  showToast,
  useDraftForm,
  useFormExit,
} from '../components';
import { FormMaterialField } from '../materials/FormMaterialField';
import { usePartActions } from '../parts/usePartActions';
import { BandingField } from './BandingField';
import { createPartDraft, parsePartDraft } from './partDraft';

const GRAIN_SEGMENTS = [
  { value: 'fixed', label: 'Fixed along length' },
  { value: 'free', label: 'Free to rotate' },
];

function selectLatestBandTypeId(state: RootState, projectId: string): string | null {
  const bandedPart = selectParts(state, projectId)
    .filter(part => part.bands.length > 0)
    .at(-1);
  return bandedPart?.bands[0].bandTypeId ?? null;
}

function PartForm({ project, partId }: { project: Project; partId: string }) {
  const { dispatch, getState } = useAppStore();
  const { deleteRow } = usePartActions();
  const format = useAppSelector(state => selectDisplayFormat(state, project.id));
  const materialsById = useAppSelector(selectMaterialsById);
  const bandTypesById = useAppSelector(selectBandTypesById);
  const latestBandTypeId = useAppSelector(state => selectLatestBandTypeId(state, project.id));
  const [stored, setStored] = useState(() => selectPart(getState(), project.id, partId));
  const context = { stored, project, materialsById, bandTypesById, format };

  const form = useDraftForm(
    createPartDraft(stored, selectLatestMaterial(getState(), project.id), format),
    draft => parsePartDraft(draft, context),
  );
  const exit = useFormExit();
  const materialId = useWatch({ control: form.control, name: 'materialId' });
  const isLinear = materialsById[materialId]?.kind === 'linear';

  function storePart(values: PartValues): Parsed<Part> {
    return dispatch(
      stored ? updatePart(project.id, stored.id, values) : addPart(project.id, values),
    );
  }

  const saveAndExit = form.handleSubmit(values =>
    exit.commitAndExit(() => showProblem(storePart(values))),
  );

  const saveAndAddNext = form.handleSubmit(values => {
    const part = storePart(values);
    if (!part.isValid) return showProblem(part);
    showToast(`Saved ${formatPartLabel(part.value)}`);
    setStored(undefined);
    form.setFocus('name');
    form.reset(createPartDraft(undefined, materialsById[values.materialId], format));
  });

  return (
    <FormScreen
      title={stored ? 'Edit part' : 'Add part'}
      form={form}
      exit={exit}
      deleteAction={
        stored && {
          label: 'Delete part',
          onPress: () => exit.commitAndExit(() => deleteRow(stored)),
        }
      }
      onSave={saveAndExit}
      onSaveAndAddNext={saveAndAddNext}
    >
      <FieldRow isFirstFieldWide>
        <FormTextField
          name="name"
          nextName="quantity"
          label="Name"
          placeholder="Optional"
          maxLength={MAX_NAME_LENGTH}
          autoFocus={!stored}
        />
        <FormCountField name="quantity" nextName="lengthMm" label="Quantity" />
      </FieldRow>
      <FormSizeFields format={format} isLinear={isLinear} />
      <FormMaterialField
        name="materialId"
        format={format}
        onSelect={material => {
          const isGrainChosen = stored !== undefined || form.getFieldState('grain').isDirty;
          if (!isGrainChosen) form.setValue('grain', getDefaultPartGrain(material));
        }}
      />
      {!isLinear && <FormChoiceField name="grain" label="Grain" segments={GRAIN_SEGMENTS} />}
      {!isLinear && (
        <BandingField context={context} format={format} defaultBandTypeId={latestBandTypeId} />
      )}
    </FormScreen>
  );
}

export function PartFormScreen({
  route,
}: StaticScreenProps<{ projectId: string; partId?: string }>) {
  const { projectId, partId = '' } = route.params;
  const project = useAppSelector(state => selectProject(state, projectId));
  return project ? <PartForm project={project} partId={partId} /> : null;
}
