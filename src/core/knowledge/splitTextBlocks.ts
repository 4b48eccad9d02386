import type { BodyAnchor } from '../database/tables/knowledge';
import { createYielder } from '../runtime/yielder';
import { findBreakOffset } from '../text/findBreakOffset';
import type { SourceText } from './bodyQueries';

/** About one screen, so that scrolling to a block brings any passage in it into view. */
const MAX_BLOCK_LENGTH = 700;

/** One row of a virtualized reader: a line of the body, or part of a very long one. */
export interface TextBlock {
  offset: number;
  text: string;
  isAfterBlankLine: boolean;
  /** The page or time that starts with this block. */
  anchor: BodyAnchor | undefined;
}

/** Returns the length of the block at the start of `excerpt`. */
function getBlockLength(excerpt: string): number {
  const lineLength = excerpt.indexOf('\n');
  if (lineLength >= 0) return lineLength;
  if (excerpt.length < MAX_BLOCK_LENGTH) return excerpt.length;
  const sentenceEnd = Math.max(excerpt.lastIndexOf('. ') + 1, excerpt.lastIndexOf('。'));
  return sentenceEnd > 0 ? sentenceEnd + 1 : findBreakOffset(excerpt, 0, excerpt.length - 1);
}

export async function splitTextBlocks({ body, anchors }: SourceText): Promise<TextBlock[]> {
  const yieldToEventLoop = createYielder();
  const blocks: TextBlock[] = [];
  let anchorIndex = 0;
  let isAfterBlankLine = false;
  for (let offset = 0; offset < body.length;) {
    const excerpt = body.slice(offset, offset + MAX_BLOCK_LENGTH);
    const text = excerpt.slice(0, getBlockLength(excerpt));
    const isBlank = text.trim() === '';
    if (!isBlank) {
      const firstAnchorIndex = anchorIndex;
      while ((anchors[anchorIndex]?.offset ?? Infinity) < offset + text.length) anchorIndex += 1;
      const anchor = anchorIndex > firstAnchorIndex ? anchors[firstAnchorIndex] : undefined;
      blocks.push({ offset, text, isAfterBlankLine, anchor });
    }
    isAfterBlankLine = isBlank;
    offset += text.length + (body[offset + text.length] === '\n' ? 1 : 0);
    await yieldToEventLoop();
  }
  return blocks;
}
