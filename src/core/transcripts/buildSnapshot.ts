import type { BodyAnchor } from '../database/tables/knowledge';
import type { Paragraph } from '../recordings/paragraphStore';

/** Returns the body of a recording's source, with an anchor per segment so that a citation finds its second. */
export function buildSnapshot(paragraphs: readonly Paragraph[]): { body: string; anchors: BodyAnchor[] } {
  let body = '';
  const anchors: BodyAnchor[] = [];
  for (const { text, segments } of paragraphs) {
    if (text === '') continue;
    if (body !== '') body += '\n\n';
    for (const { offset, startMs } of segments) anchors.push({ offset: body.length + offset, startMs });
    body += text;
  }
  return { body, anchors };
}
