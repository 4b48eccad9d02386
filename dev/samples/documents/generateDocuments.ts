// Regenerates the committed PDFs: npx tsx dev/samples/documents/generateDocuments.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { breakTextIntoLines, grayscale, PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

import { PAPER, READER, type SampleDocument } from './documentTexts';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 44;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

async function writePdf(fileName: string, { title, byline, sections }: SampleDocument): Promise<void> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regular = await pdf.embedFont(StandardFonts.TimesRoman);
  const bold = await pdf.embedFont(StandardFonts.TimesRomanBold);

  for (const [index, { heading, paragraphs }] of sections.entries()) {
    const page = pdf.addPage(PageSizes.A5);
    let y = PAGE_HEIGHT - MARGIN;
    function drawParagraph(text: string, size: number, font = regular, color = grayscale(0.1)): void {
      const measureText = (line: string) => font.widthOfTextAtSize(line, size);
      for (const line of breakTextIntoLines(text, [' '], TEXT_WIDTH, measureText)) {
        y -= size * 1.4;
        page.drawText(line.trim(), { x: MARGIN, y, size, font, color });
      }
      y -= 12;
    }

    if (index === 0) {
      drawParagraph(title, 24, bold);
      drawParagraph(byline, 12, regular, grayscale(0.4));
    }
    drawParagraph(heading, 16, bold);
    paragraphs.forEach((paragraph) => drawParagraph(paragraph, 13));
  }
  await writeFile(join(__dirname, fileName), await pdf.save());
}

void Promise.all([writePdf('paper.pdf', PAPER), writePdf('reader.pdf', READER)]);
