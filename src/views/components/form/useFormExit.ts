import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlay } from '../overlay/useOverlay';

/**
 * Asks before the close button, Android's back button or the iOS back swipe discards an edited
 * form. The returned function commits and leaves without asking. `commitChanges` returns false to
 * stay, and is not called again once the form is leaving, so a double tap saves once.
 */
export function useFormExit(isDirty: boolean): (commitChanges?: () => boolean | void) => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlay();
  const isCommitted = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isCommitted.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function commitAndExit(commitChanges) {
    if (isCommitted.current || commitChanges?.() === false) return;
    isCommitted.current = true;
    navigation.goBack();
  };
}
