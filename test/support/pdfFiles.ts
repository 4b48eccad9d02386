import path from 'node:path';

import { PDFDocument } from 'pdf-lib';

/** One page that reads "Ethics approval". */
export const PROTECTED_PDF = {
  filePath: path.join(__dirname, '../fixtures/passwordProtected.pdf'),
  password: 'secret',
};

/** Creates a PDF with one page for each entry. A null entry has a drawing and no text layer, like a scan. */
export async function createPdfBytes(pageTexts: readonly (string | null)[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    const page = pdf.addPage();
    if (text === null) page.drawRectangle({ x: 60, y: 480, width: 470, height: 300, opacity: 0.15 });
    else page.drawText(text, { x: 60, y: 760, size: 16, lineHeight: 22 });
  }
  return pdf.save();
}
