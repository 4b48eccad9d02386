/** The whole reply for an image without text. */
export const NO_TEXT_REPLY = 'NO_TEXT';

export const IMAGE_TEXT_INSTRUCTION =
  'Transcribe all text in this image exactly as written, in its original language and in reading order. ' +
  'Do not translate, describe, answer or comment on it. ' +
  `If the image contains no text, reply with ${NO_TEXT_REPLY}.`;
