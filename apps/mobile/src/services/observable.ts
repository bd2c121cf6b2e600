import type { StoreApi } from 'zustand/vanilla';

/** State that only its service may change. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;
export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of listeners) listener(value);
    },
  };
}
