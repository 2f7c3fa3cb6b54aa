import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/types';

/**
 * Like `useAppSelector`, but keeps its value while another screen covers this one, so that work on
 * that screen does not render this one too. `selector` must keep its identity between renders.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const [value, setValue] = useState(() => selector(store.getState()));
  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(selector(store.getState()));
      updateValue();
      return store.subscribe(updateValue);
    }, [store, selector]),
  );
  return value;
}
