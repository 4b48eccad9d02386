import type { Paragraph } from '../recordings/paragraphStore';
import { createYielder } from '../runtime/yielder';
import { toSingleLine } from '../text/normalizeText';

export type ExportFormat = 'text' | 'markdown' | 'srt';

export const EXPORT_FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  text: { extension: 'txt', mimeType: 'text/plain' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  srt: { extension: 'srt', mimeType: 'application/x-subrip' },
};

interface TranscriptDocument {
  title: string;
  paragraphs: readonly Paragraph[];
  /** The translated text that stands for an unclear passage. */
  unclearLabel: string;
}

const padNumber = (value: number, digitCount: number) => String(Math.floor(value)).padStart(digitCount, '0');

function formatClockTime(timeMs: number): string {
  const units = [timeMs / 3_600_000, (timeMs / 60_000) % 60, (timeMs / 1000) % 60];
  return units.map((value) => padNumber(value, 2)).join(':');
}

function formatSrtTime(timeMs: number): string {
  return `${formatClockTime(timeMs)},${padNumber(timeMs % 1000, 3)}`;
}

/** The text never starts a line, so only inline syntax needs escaping. */
function escapeMarkdown(text: string): string {
  return toSingleLine(text).replace(/[\\`*_[\]<>~&#]/g, '\\$&');
}

/** One cue per segment, because a paragraph is too long for a subtitle. */
function formatSrtCues({ text, segments }: Paragraph): string[] {
  return segments.flatMap(({ offset, startMs, endMs }, index) => {
    const cueText = toSingleLine(text.slice(offset, segments[index + 1]?.offset));
    return cueText === '' ? [] : `${formatSrtTime(startMs)} --> ${formatSrtTime(endMs)}\n${cueText}`;
  });
}

function labelUnclearParagraph(paragraph: Paragraph, unclearLabel: string): Paragraph {
  const { startMs, endMs } = paragraph;
  return { ...paragraph, text: `[${unclearLabel}]`, segments: [{ offset: 0, startMs, endMs }] };
}

/** A document is a list of blocks with a blank line between them. */
interface Layout {
  formatParagraph(paragraph: Paragraph): string[];
  completeBlocks(blocks: string[], title: string): string[];
}

const LAYOUTS: Record<ExportFormat, Layout> = {
  text: {
    formatParagraph: ({ startMs, text }) => [`[${formatClockTime(startMs)}] ${text}`],
    completeBlocks: (blocks, title) => [title, ...blocks],
  },
  markdown: {
    formatParagraph: ({ startMs, text }) => [`**${formatClockTime(startMs)}** ${escapeMarkdown(text)}`],
    completeBlocks: (blocks, title) => [`# ${escapeMarkdown(title)}`, ...blocks],
  },
  srt: {
    formatParagraph: formatSrtCues,
    completeBlocks: (cues) => cues.map((cue, index) => `${index + 1}\n${cue}`),
  },
};

export async function formatTranscript(
  format: ExportFormat,
  { title, paragraphs, unclearLabel }: TranscriptDocument,
): Promise<string> {
  const layout = LAYOUTS[format];
  const yieldToEventLoop = createYielder();
  const blocks: string[] = [];
  for (const paragraph of paragraphs) {
    const labelledParagraph = paragraph.isUnclear
      ? labelUnclearParagraph(paragraph, unclearLabel)
      : paragraph;
    if (labelledParagraph.text !== '') blocks.push(...layout.formatParagraph(labelledParagraph));
    await yieldToEventLoop();
  }
  return `${layout.completeBlocks(blocks, title).join('\n\n')}\n`;
}
