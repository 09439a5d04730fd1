import { useSyncExternalStore } from "react";

/** A value outside React state, so that a change re-renders only the components that select it. */
export interface Store<State> {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => currentState,
    setState: (state) => {
      currentState = state;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `selector` must return a primitive or an object that is already part of the state. */
export function useStore<State, Slice>(
  store: Store<State>,
  selector: (state: State) => Slice,
): Slice {
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}
