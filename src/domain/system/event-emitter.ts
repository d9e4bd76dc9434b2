export interface EventEmitter<Payload> {
  /** Returns the unsubscribe function. */
  subscribe: (listener: (payload: Payload) => void) => () => void;
  emit: (payload: Payload) => void;
}

export function createEventEmitter<Payload = void>(): EventEmitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(payload) {
      for (const listener of [...listeners]) listener(payload);
    },
  };
}
