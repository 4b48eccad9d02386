const TAG_START = /<(?=[|/A-Za-z])/g;
const ESCAPED_TAG_START = /‹(?=[|/A-Za-z])/g;

/** Keeps `text` from closing a section of a prompt or forming a chat template token such as `<|im_end|>`. */
export function escapeTags(text: string): string {
  return text.replace(TAG_START, '‹');
}

export function unescapeTags(text: string): string {
  return text.replace(ESCAPED_TAG_START, '<');
}
