import type { Paragraph } from '../recordings/paragraphStore';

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

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The text never starts a line, so only inline syntax needs escaping. */
function escapeMarkdown(text: string): string {
  return collapseWhitespace(text).replace(/[\\`*_[\]<>~&#]/g, '\\$&');
}

/** One cue per segment, because a paragraph is too long for a subtitle. */
function formatSrtCues(paragraphs: readonly Paragraph[]): string[] {
  return paragraphs
    .flatMap(({ text, segments }) =>
      segments.map((segment, index) => ({
        ...segment,
        text: collapseWhitespace(text.slice(segment.offset, segments[index + 1]?.offset)),
      })),
    )
    .filter((cue) => cue.text !== '')
    .map(
      (cue, index) =>
        `${index + 1}\n${formatSrtTime(cue.startMs)} --> ${formatSrtTime(cue.endMs)}\n${cue.text}`,
    );
}

function labelUnclearParagraph(paragraph: Paragraph, unclearLabel: string): Paragraph {
  const { startMs, endMs } = paragraph;
  return { ...paragraph, text: `[${unclearLabel}]`, segments: [{ offset: 0, startMs, endMs }] };
}

function formatBlocks(format: ExportFormat, title: string, paragraphs: readonly Paragraph[]): string[] {
  switch (format) {
    case 'text':
      return [title, ...paragraphs.map(({ startMs, text }) => `[${formatClockTime(startMs)}] ${text}`)];
    case 'markdown':
      return [
        `# ${escapeMarkdown(title)}`,
        ...paragraphs.map(({ startMs, text }) => `**${formatClockTime(startMs)}** ${escapeMarkdown(text)}`),
      ];
    case 'srt':
      return formatSrtCues(paragraphs);
  }
}

export function formatTranscript(
  format: ExportFormat,
  { title, paragraphs, unclearLabel }: TranscriptDocument,
): string {
  const exportedParagraphs = paragraphs
    .map((paragraph) => (paragraph.isUnclear ? labelUnclearParagraph(paragraph, unclearLabel) : paragraph))
    .filter((paragraph) => paragraph.text !== '');
  return `${formatBlocks(format, title, exportedParagraphs).join('\n\n')}\n`;
}
