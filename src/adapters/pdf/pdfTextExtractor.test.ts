import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import { createPdfTextExtractor } from './pdfTextExtractor';

jest.mock('expo-pdf-text-extract', () => ({ getPageCount: jest.fn(), extractTextFromPage: jest.fn() }));

const extractor = createPdfTextExtractor((path) => `/Application Support/${path}`);
const createNativeError = (code) => Object.assign(new Error('Native failure'), { code });

beforeEach(() => getPageCount.mockResolvedValue(3));

test('passes a plain path, the 1-based page number and the password with every page', async () => {
  extractTextFromPage.mockResolvedValue('Page two');
  const pdf = await extractor.open('a.pdf', 'secret');

  expect(await pdf.extractPageText(2)).toBe('Page two');
  expect(extractTextFromPage).toHaveBeenCalledWith('/Application Support/a.pdf', 2, 'secret');
});

test.each([
  ['PASSWORD_REQUIRED', 'password_required'],
  ['INCORRECT_PASSWORD', 'password_incorrect'],
  ['PDF_LOAD_ERROR', 'damaged'],
  ['PDF_ERROR', 'damaged'],
])('translates %s on opening to %s', async (nativeCode, code) => {
  getPageCount.mockRejectedValue(createNativeError(nativeCode));

  await expect(extractor.open('a.pdf', null)).rejects.toMatchObject({ code });
});

test.each(['PDF_PAGE_ERROR', 'PDF_EXTRACTION_ERROR'])(
  'translates %s on a page to damaged',
  async (nativeCode) => {
    extractTextFromPage.mockRejectedValue(createNativeError(nativeCode));
    const pdf = await extractor.open('a.pdf', null);

    await expect(pdf.extractPageText(1)).rejects.toMatchObject({ code: 'damaged' });
  },
);

test('does not call a file damaged for an error that is not about its content', async () => {
  const error = createNativeError('ERR_UNEXPECTED');
  getPageCount.mockRejectedValue(error);

  await expect(extractor.open('a.pdf', null)).rejects.toBe(error);
});
