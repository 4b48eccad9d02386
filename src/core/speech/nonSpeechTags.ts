// Whisper learned these annotations from subtitles. Nobody speaks a square bracket or a musical note.
const INLINE_TAG = /\[[^\]]*\]|【[^】]*】|<\|[^|]*\|>|[♪♫♬]|\((?:laughs|laughter|applause|music|coughs)\)/gi;
// Parentheses and asterisks also occur in speech, so they are a tag only when the segment holds nothing else.
const TAG_ONLY_SEGMENT = /^(?:\s*(?:\([^)]*\)|（[^）]*）|\*[^*]*\*))+[\s.。]*$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the spoken part of a segment's `text`, which is empty if there is none. */
export function removeNonSpeechTags(text: string): string {
  const spokenText = text.replace(INLINE_TAG, ' ').replace(/\s+/g, ' ').trim();
  return LETTER_OR_DIGIT.test(spokenText) && !TAG_ONLY_SEGMENT.test(spokenText) ? spokenText : '';
}
