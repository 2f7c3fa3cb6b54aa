import { createContext } from 'react';

/** The length field that was focused last, which the fraction keys type into. */
export interface FractionKeyTarget {
  groupId: string;
  editText: (transformText: (text: string) => string) => void;
}

export const FractionKeyTargetContext = createContext<{
  target: FractionKeyTarget | null;
  setTarget: (target: FractionKeyTarget | null) => void;
}>({ target: null, setTarget: () => {} });
