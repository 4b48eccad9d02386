export const MAX_RECORDING_DURATION_HOURS = 10;
export const MAX_RECORDING_DURATION_MS = MAX_RECORDING_DURATION_HOURS * 3_600_000;

/** The same as a source's, because a recording's title becomes the title of its source. */
export const MAX_RECORDING_TITLE_LENGTH = 200;

/** AAC at 48 kbit/s with its ADTS frame headers, rounded up. */
export const CAPTURE_BYTES_PER_SECOND = 6_500;
