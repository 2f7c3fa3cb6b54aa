import { useAppStore } from '../../store/hooks';
import { deleteOffcut, restoreOffcut } from '../../store/offcuts/offcutThunks';
import { selectProject } from '../../store/projects/projectsSlice';
import type { LengthFormat, Offcut } from '../../types';
import { formatSize } from '../../utils/length';
import { showProblem, showToast, useDoubleTapDetector, useOverlay } from '../components';

/** A free offcut is deleted at once, with Undo. One that a project has reserved asks first. */
export function useDeleteOffcut(format: LengthFormat): (offcut: Offcut) => Promise<void> {
  const { dispatch, getState } = useAppStore();
  const { requestConfirmation } = useOverlay();
  const detectDoubleTap = useDoubleTapDetector();

  return async function requestDeletion(offcut) {
    // The second tap would land on the row that has moved up in place of the deleted one.
    if (detectDoubleTap()) return;
    const size = formatSize(offcut.lengthMm, offcut.widthMm, format);
    const holder = selectProject(getState(), offcut.reservedByProjectId ?? '');
    if (!holder) {
      dispatch(deleteOffcut(offcut.id));
      const onPress = () => showProblem(dispatch(restoreOffcut(offcut)));
      showToast(`Deleted ${size}`, { action: { label: 'Undo', onPress } });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete ${size}?`,
      message: `“${holder.name}” is holding this offcut. If you delete it, that project will need optimizing again.`,
      confirmLabel: 'Delete offcut',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteOffcut(offcut.id));
      showToast(`Deleted ${size}`);
    }
  };
}
