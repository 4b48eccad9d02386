import type { Unsubscribe } from '../../ports/Unsubscribe';

export type ChangeTopic =
  | 'sources'
  | 'categories'
  | 'imports'
  | 'searchIndex'
  | 'threads'
  | 'messages'
  | 'recordings'
  | 'transcript'
  | 'highlights'
  | 'translations'
  | 'models'
  | 'backups';

export interface ChangeEvent {
  topic: ChangeTopic;
  /** The changed entity: a thread id for `messages`, a recording id for `transcript` and `highlights`. */
  id?: string;
}

export interface ChangeEvents {
  /** Call after the change is committed. */
  emit(event: ChangeEvent): void;
  subscribe(listener: (event: ChangeEvent) => void): Unsubscribe;
}

export function createChangeEvents(): ChangeEvents {
  const listeners = new Set<(event: ChangeEvent) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
