export const MAX_RECORDING_DURATION_HOURS = 10;
export const MAX_RECORDING_DURATION_MS = MAX_RECORDING_DURATION_HOURS * 3_600_000;

/** AAC at 48 kbit/s with its ADTS frame headers, rounded up. */
export const CAPTURE_BYTES_PER_SECOND = 6_500;
