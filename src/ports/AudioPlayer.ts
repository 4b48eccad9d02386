import type { Unsubscribe } from './Unsubscribe';

export interface PlayerStatus {
  positionMs: number;
  isPlaying: boolean;
  hasEnded: boolean;
  /** Set when playback broke off. The track must be loaded again. */
  errorMessage?: string;
}

/** Plays one `FileStore` file at a time, in the background too. */
export interface AudioPlayer {
  /** Resolves when the file can be played and sought. `title` appears on the lock screen. */
  load(track: { path: string; title: string }): Promise<void>;
  unload(): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  subscribe(listener: (status: PlayerStatus) => void): Unsubscribe;
}
