import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Parsed } from '../../types';
import { FormScreen, useFormExit, useOverlay } from '../components';

interface SharedRecord {
  id: string;
  name: string;
}

interface RecordFormScreenProps<Draft extends FieldValues, Values> {
  noun: 'material' | 'band type';
  /** Undefined for a new record. */
  stored: SharedRecord | undefined;
  form: UseFormReturn<Draft, unknown, Values>;
  onCreate: (values: Values) => void;
  onUpdate: (id: string, values: Values) => void;
  /** Returns a problem that names the projects which still use the record, if any do. */
  onDelete: (id: string) => Parsed<null>;
  children: ReactNode;
}

/** The form that creates, edits or deletes a record that all projects share. */
export function RecordFormScreen<Draft extends FieldValues, Values>({
  noun,
  stored,
  form,
  onCreate,
  onUpdate,
  onDelete,
  children,
}: RecordFormScreenProps<Draft, Values>) {
  const { requestConfirmation, showDialog } = useOverlay();
  const exit = useFormExit();

  const saveRecord = form.handleSubmit(values =>
    exit.commitAndExit(() => (stored ? onUpdate(stored.id, values) : onCreate(values))),
  );

  async function confirmDeletion({ id, name }: SharedRecord) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: `The ${noun} will no longer be offered in any project.`,
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = onDelete(id);
    if (outcome.isValid) {
      exit.commitAndExit();
    } else {
      await showDialog({ title: `This ${noun} is in use`, message: outcome.problem });
    }
  }

  return (
    <FormScreen
      title={stored ? `Edit ${noun}` : `New ${noun}`}
      form={form}
      exit={exit}
      deleteAction={stored && { label: `Delete ${noun}`, onPress: () => confirmDeletion(stored) }}
      onSave={saveRecord}
    >
      {children}
    </FormScreen>
  );
}
