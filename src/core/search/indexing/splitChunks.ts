import type { BodyAnchor } from '../../database/tables/knowledge';
import { estimateTokenCount } from '../../text/estimateTokenCount';
import { splitSentences, trimRange } from '../../text/splitSentences';
import type { TextRange } from '../../text/TextRange';
import type { TimeAnchor } from '../Passage';
import { CHUNKING } from '../retrievalParameters';

export interface Chunk {
  text: string;
  startOffset: number;
  endOffset: number;
  pageNumber: number | null;
  startMs: number | null;
  timeAnchors: TimeAnchor[];
}

interface Page extends TextRange {
  pageNumber: number | null;
}

const DENSE_CHARACTERS = /[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]+/g;
const PARAGRAPH_BREAK = /\n\s*\n/;

function listPages(bodyLength: number, anchors: readonly BodyAnchor[]): Page[] {
  let page: Page = { start: 0, end: bodyLength, pageNumber: null };
  const pages = [page];
  for (const { offset, pageNumber } of anchors) {
    if (pageNumber === undefined || pageNumber === page.pageNumber) continue;
    page.end = Math.min(offset, bodyLength);
    page = { start: page.end, end: bodyLength, pageNumber };
    pages.push(page);
  }
  return pages;
}

function getMaxLength(text: string): number {
  const isDense = text.replace(DENSE_CHARACTERS, '').length < text.length / 2;
  return isDense ? CHUNKING.maxDenseLength : CHUNKING.maxLength;
}

/** Returns the sentences up to the end of the first paragraph that is long enough to stand alone. */
function takeParagraph(text: string, sentences: TextRange[]): TextRange[] {
  const lastIndex = sentences.findIndex(
    ({ end }, index) =>
      PARAGRAPH_BREAK.test(text.slice(end, sentences[index + 1]?.start)) &&
      estimateTokenCount(text.slice(0, end)) >= CHUNKING.minParagraphTokenCount,
  );
  return lastIndex < 0 ? sentences : sentences.slice(0, lastIndex + 1);
}

/** Returns the length of the chunk at the start of `text`, which begins with a character other than white space. */
function measureFirstChunk(text: string): number {
  const maxLength = getMaxLength(text.slice(0, CHUNKING.maxDenseLength));
  const lookahead = text.slice(0, 2 * maxLength);
  const sentences = takeParagraph(lookahead, splitSentences(lookahead, CHUNKING.maxSentenceLength));
  const ends = sentences.map(({ end }) => end);
  const paragraphLength = Math.max(...ends);
  // A paragraph that needs two chunks is cut near its middle, so that no fragment is left over.
  const targetLength = paragraphLength > maxLength ? paragraphLength / 2 : paragraphLength;
  return ends
    .filter((end) => end <= maxLength)
    .reduce((best, end) => (Math.abs(end - targetLength) < Math.abs(best - targetLength) ? end : best));
}

/** Returns a function that lists the time anchors in effect within a range. Ranges must be passed in order. */
function createTimeAnchorReader(anchors: readonly BodyAnchor[]): (range: TextRange) => TimeAnchor[] {
  const timeAnchors = anchors.flatMap(({ offset, startMs }) =>
    startMs === undefined ? [] : { offset, startMs },
  );
  let firstIndex = 0;
  return ({ start, end }) => {
    while ((timeAnchors[firstIndex + 1]?.offset ?? Infinity) <= start) firstIndex++;
    let endIndex = firstIndex;
    while ((timeAnchors[endIndex]?.offset ?? Infinity) < end) endIndex++;
    return timeAnchors.slice(firstIndex, endIndex);
  };
}

/**
 * Cuts `body` into chunks that end at a sentence end and never span two pages. Each step reads a bounded part of
 * `body`, so the caller can yield between chunks.
 */
export function* splitChunks(body: string, anchors: readonly BodyAnchor[]): Generator<Chunk> {
  const readTimeAnchors = createTimeAnchorReader(anchors);
  for (const page of listPages(body.length, anchors)) {
    let offset = page.start;
    while (offset < page.end) {
      const { start, end } = trimRange(body, {
        start: offset,
        end: Math.min(page.end, offset + 3 * CHUNKING.maxLength),
      });
      // Skipping white space first gives the next step its full lookahead.
      if (start - offset > CHUNKING.maxLength || start === end) {
        offset = start;
        continue;
      }
      offset = start + measureFirstChunk(body.slice(start, end));
      const timeAnchors = readTimeAnchors({ start, end: offset });
      yield {
        text: body.slice(start, offset),
        startOffset: start,
        endOffset: offset,
        pageNumber: page.pageNumber,
        startMs: timeAnchors[0]?.startMs ?? null,
        timeAnchors,
      };
    }
  }
}
