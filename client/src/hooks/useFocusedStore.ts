import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Store } from '../services/types';

/** Follows a store only while the screen is focused, so that a hidden tab does no work. */
export function useFocusedStore<State>(store: Store<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((nextState) => setState(nextState));
    }, [store]),
  );
  return state;
}
