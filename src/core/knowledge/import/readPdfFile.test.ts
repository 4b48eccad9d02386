import { describeExternalFile } from '../../../../dev/node/nodeFileStore';
import { createTestServices } from '../../../../test/support/createTestServices';
import { PROTECTED_PDF } from '../../../../test/support/pdfFiles';
import { createPdfFile, importSourceFile } from '../../../../test/support/sources';
import { PdfError } from '../../../ports/PdfTextExtractor';
import { MAX_PDF_PAGE_COUNT } from '../limits';

async function importPdf(file, openedPdf?) {
  const session = await createTestServices({ hasModels: false });
  if (openedPdf)
    jest.spyOn(session.adapters.pdfTextExtractor, 'open').mockResolvedValue({ close() {}, ...openedPdf });
  return {
    ...session,
    knowledge: session.services.knowledge,
    result: await importSourceFile(session, await file),
  };
}

async function importProtectedPdf(password) {
  const session = await importPdf(describeExternalFile(PROTECTED_PDF.filePath));
  await session.knowledge.retryImport(session.result.id, password);
  await session.waitUntilIdle();
  return session;
}

test('finds a fact on page 7 at page 7', async () => {
  const { services } = await importPdf(
    createPdfFile([null, ...Array(5).fill('Background.'), 'The hippocampus replays the day.']),
  );

  const matches = await services.search.searchSources({
    query: 'hippocampus',
    scope: { kind: 'all' },
    limit: 5,
  });

  expect(matches).toMatchObject([{ pageNumber: 7 }]);
});

test('stores a word that was hyphenated at a line break whole', async () => {
  const { knowledge, result } = await importPdf(createPdfFile(['Sleep aids consoli-\ndation of memory.']));

  expect((await knowledge.getSourceText(result.id)).body).toBe('Sleep aids consolidation of memory.');
});

test('keeps a scan and says that it has no text', async () => {
  const { knowledge, result } = await importPdf(createPdfFile([null, null]));

  expect(await knowledge.getSource(result.id)).toMatchObject({ textStatus: 'none', pageCount: 2 });
});

test('says which pages of a mixed PDF have no text, a bare page number aside', async () => {
  const { knowledge, result } = await importPdf(createPdfFile([null, 'Text', null, '4', 'Text', null]));

  expect(await knowledge.listPageRangesWithoutText(result.id)).toEqual([
    { first: 1, last: 1 },
    { first: 3, last: 4 },
    { first: 6, last: 6 },
  ]);
});

test('lists a damaged page as unreadable and keeps the others', async () => {
  const extractPageText = jest
    .fn()
    .mockRejectedValueOnce(new PdfError('damaged', 'Bad page'))
    .mockResolvedValue('Text');
  const { knowledge, result } = await importPdf(createPdfFile(['a']), { pageCount: 2, extractPageText });

  expect(await knowledge.listPageRangesWithoutText(result.id)).toEqual([{ first: 1, last: 1 }]);
});

test('refuses too many pages before reading one', async () => {
  const extractPageText = jest.fn();
  const { result } = await importPdf(createPdfFile(['a']), {
    pageCount: MAX_PDF_PAGE_COUNT + 1,
    extractPageText,
  });

  expect(result.failureCode).toBe('pdf_too_many_pages');
  expect(extractPageText).not.toHaveBeenCalled();
});

test('asks for the password of a protected PDF', async () => {
  const { result } = await importPdf(describeExternalFile(PROTECTED_PDF.filePath));

  expect(result).toMatchObject({ status: 'blocked', failureCode: 'pdf_password_required' });
});

test('asks again after a wrong password', async () => {
  const { knowledge } = await importProtectedPdf('wrong');

  expect(await knowledge.listImports()).toMatchObject([
    { status: 'blocked', failureCode: 'pdf_password_incorrect' },
  ]);
});

test('reads a protected PDF with its password', async () => {
  const { knowledge, result } = await importProtectedPdf(PROTECTED_PDF.password);

  expect((await knowledge.getSourceText(result.id)).body).toContain('Ethics approval');
});

test('forgets the password at a relaunch', async () => {
  const { relaunch, result } = await importProtectedPdf(PROTECTED_PDF.password);

  const { services } = await relaunch();

  expect(services.knowledge.getPdfPassword(result.id)).toBeNull();
});

test.each([
  [PROTECTED_PDF.password, { ok: true }],
  ['wrong', { code: 'pdf_password_incorrect' }],
])('checks the password %s before the viewer gets it', async (password, expectedOutcome) => {
  const { knowledge, result } = await importProtectedPdf(PROTECTED_PDF.password);

  expect(await knowledge.unlockPdf(result.id, password)).toMatchObject(expectedOutcome);
});
