import type { Parsed } from '../../types';
import { IconButton, useOverlay } from '../components';

interface DeleteRecordButtonProps {
  /** "material" or "band type". */
  noun: string;
  name: string;
  onDelete: () => Parsed<null>;
  onDeleted: () => void;
}

/** Deletes a shared record after asking, or says which projects still use it. */
export function DeleteRecordButton({ noun, name, onDelete, onDeleted }: DeleteRecordButtonProps) {
  const { requestConfirmation, showDialog } = useOverlay();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: `The ${noun} will no longer be offered in any project.`,
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = onDelete();
    if (outcome.isValid) {
      onDeleted();
    } else {
      await showDialog({ title: `This ${noun} is in use`, message: outcome.problem });
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${noun}`}
      color="textSecondary"
      onPress={confirmDeletion}
    />
  );
}
