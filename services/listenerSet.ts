interface ListenerSet<Event> {
  /** Returns the unsubscribe function. */
  addListener(listener: (event: Event) => void): () => void;
  emitEvent(event: Event): void;
}

export function createListenerSet<Event>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
