import { useNavigation } from '@react-navigation/native';
import type { Part } from '../../types';
import { formatPartLabel } from '../../utils/text';
import { useOverlay } from '../components';
import { usePartActions } from './usePartActions';

/** The actions of a row in the parts list. `isFirst` and `isLast` refer to the part's material. */
export function usePartMenu(
  part: Part,
  isFirst: boolean,
  isLast: boolean,
): { openForm(): void; openMenu(): Promise<void> } {
  const navigation = useNavigation();
  const { showActionMenu } = useOverlay();
  const { deleteRow, moveRow } = usePartActions();

  function openForm() {
    navigation.navigate('PartForm', { projectId: part.projectId, partId: part.id });
  }

  async function openMenu() {
    await showActionMenu({
      title: formatPartLabel(part),
      options: [
        { label: 'Edit', icon: 'pencil-outline', value: openForm },
        { label: 'Move up', icon: 'arrow-up', isDisabled: isFirst, value: () => moveRow(part, -1) },
        {
          label: 'Move down',
          icon: 'arrow-down',
          isDisabled: isLast,
          value: () => moveRow(part, 1),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          value: () => deleteRow(part),
        },
      ],
    });
  }

  return { openForm, openMenu };
}
