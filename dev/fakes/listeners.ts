import type { Unsubscribe } from '../../src/ports/Unsubscribe';

export function createListeners<Arguments extends unknown[] = []>() {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    subscribe(listener: (...values: Arguments) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify(...values: Arguments): void {
      [...listeners].forEach((listener) => listener(...values));
    },
  };
}
