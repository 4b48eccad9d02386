/** In UTF-16 code units. */
export const MAX_INPUT_LENGTH = 5000;

/** A small model omits sentences from longer parts. In UTF-16 code units. */
export const MAX_PART_LENGTH = 400;

/** A shorter press is a tap, not speech. */
export const MIN_UTTERANCE_MS = 300;

/** One Whisper window. */
export const MAX_UTTERANCE_MS = 30_000;
