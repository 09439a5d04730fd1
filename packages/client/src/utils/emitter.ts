export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    /** Returns the function that removes `listener`. */
    addListener: (listener: (event: Event) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (event: Event) => listeners.forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}
