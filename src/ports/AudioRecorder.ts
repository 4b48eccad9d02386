export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecorderStatus {
  /** `paused` includes an interruption by the system; `stopped` includes a stop from the notification. */
  state: 'recording' | 'paused' | 'stopped';
  durationMs: number;
  /** The input level in dBFS, from -160 to 0. */
  levelDb: number;
}

/** A prepared recorder. It captures nothing before `record()`. */
export interface RecorderSession {
  /** The `FileStore` path that receives the audio. The file is decodable if the process is killed. */
  path: string;
  /** True if the session was asked to continue in the background and the system does not allow it. */
  isBackgroundDenied?: boolean;
  /** Starts or resumes capturing. */
  record(): Promise<void>;
  pause(): Promise<void>;
  /** Finalizes the file and releases the microphone. */
  stop(): Promise<void>;
  getStatus(): RecorderStatus;
}

export interface RecorderSessionOptions {
  continuesInBackground: boolean;
  /** The session stops at this file size on a platform that suspends JavaScript timers in the background. */
  maxSizeBytes?: number;
}

export interface AudioRecorder {
  /** The `FileStore` directory in which sessions create their files. Start-up deletes what is left in it. */
  captureDirectory: string;
  /** Returns a granted permission without leaving the foreground. */
  requestPermission(): Promise<MicrophonePermission>;
  /** One session exists at a time. */
  prepareSession(options: RecorderSessionOptions): Promise<RecorderSession>;
}
