export type HighlightTables = Record<never, never>;
