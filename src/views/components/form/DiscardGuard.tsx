import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useOverlay } from '../overlay/useOverlay';
import type { FormExit } from './useFormExit';

/**
 * Asks before the close button, Android's back button or the iOS back swipe discards an edited
 * form. It is a component so that the first keystroke renders it, and not the whole form.
 */
export function DiscardGuard({ exit }: { exit: FormExit }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const { isDirty } = useFormState();

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      exit.hasCommitted() ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return null;
}
