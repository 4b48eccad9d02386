/** UTF-16 code units. In a script with one token per character, this is a quarter of the context. */
export const MAX_QUESTION_LENGTH = 1000;

export const MAX_THREAD_TITLE_LENGTH = 80;

export const MAX_ANSWER_TOKEN_COUNT = 640;

/** Reading the prompt is most of the wait for an answer, so this is well below what the context holds. */
export const PASSAGE_TOKEN_BUDGET = 1800;

export const MAX_HISTORY_TURN_COUNT = 3;
export const HISTORY_TOKEN_BUDGET = 450;

export const CLOSEST_PASSAGE_COUNT = 3;

export const SUMMARY_SECTION_TOKEN_BUDGET = 2000;
export const MAX_SECTION_SUMMARY_TOKEN_COUNT = 256;
/** About 80,000 English words. Each section is one completion. */
export const MAX_SUMMARY_SECTION_COUNT = 80;
