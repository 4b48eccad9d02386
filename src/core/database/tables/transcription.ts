export type TranscriptionTables = Record<never, never>;
