import type { ExternalFile } from './FileStore';
import type { Unsubscribe } from './Unsubscribe';

export type SharedItem = { kind: 'file'; file: ExternalFile } | { kind: 'text'; text: string };

export interface ShareBatch {
  items: SharedItem[];
  /** Removes the batch from the pending set, and can delete its files. */
  acknowledge(): Promise<void>;
}

/** Content that other apps share or open with this one. */
export interface ShareReceiver {
  /** Returns the same batch until it is acknowledged, and null when nothing is pending. */
  getPendingBatch(): Promise<ShareBatch | null>;
  /** Calls `listener` when a batch may be pending. */
  subscribe(listener: () => void): Unsubscribe;
}
