import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

export interface FormExit {
  /**
   * Commits and leaves without asking. `commitChanges` returns false to stay, and is not called
   * again once the form is leaving, so a double tap saves once.
   */
  commitAndExit(commitChanges?: () => boolean | void): void;
  hasCommitted(): boolean;
}

export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const isCommitted = useRef(false);
  return {
    commitAndExit(commitChanges) {
      if (isCommitted.current || commitChanges?.() === false) return;
      isCommitted.current = true;
      navigation.goBack();
    },
    hasCommitted: () => isCommitted.current,
  };
}
