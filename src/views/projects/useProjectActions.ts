import { useAppDispatch } from '../../store/hooks';
import { deleteProject, duplicateProject, renameProject } from '../../store/projects/projectThunks';
import type { Project } from '../../types';
import { showToast, useOverlay, type MenuOption } from '../components';

/** Returns the menu options that act on a project. Each option's value performs its action. */
export function useProjectActions(): (
  project: Project,
  onDelete?: () => void,
) => MenuOption<() => void>[] {
  const dispatch = useAppDispatch();
  const { requestConfirmation, requestName } = useOverlay();

  async function promptForName(project: Project) {
    const name = await requestName({
      title: 'Rename project',
      label: 'Project name',
      confirmLabel: 'Rename',
      initialName: project.name,
    });
    if (name !== null) dispatch(renameProject(project.id, name));
  }

  async function createCopy(project: Project) {
    const copy = await dispatch(duplicateProject(project.id));
    showToast(copy.isValid ? `Created “${copy.value.name}”` : copy.problem, {
      isError: !copy.isValid,
    });
  }

  async function confirmDeletion(project: Project, onDelete?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${project.name}”?`,
      message: 'Its parts, stock and cutting plan are deleted too. This cannot be undone.',
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete?.();
    dispatch(deleteProject(project.id));
  }

  return (project, onDelete) => [
    { label: 'Rename', icon: 'pencil-outline', value: () => promptForName(project) },
    { label: 'Duplicate', icon: 'content-copy', value: () => createCopy(project) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      value: () => confirmDeletion(project, onDelete),
    },
  ];
}
