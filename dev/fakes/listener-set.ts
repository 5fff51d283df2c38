import type { Unsubscribe } from '@/lib/services';

export interface ListenerSet<Value> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  emitValue(value: Value): void;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitValue(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
