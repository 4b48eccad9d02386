import fc from 'fast-check';
import { sql } from 'kysely';

import { createTestServices } from '../../../test/support/createTestServices';
import { analyzeText } from './analyzer';
import { buildMatchQuery } from './matchQuery';

const anyText = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(
        '"',
        '*',
        ' OR ',
        ' NOT ',
        'NEAR(',
        'terms:',
        '^',
        '-',
        '\0',
        ' ',
        '能量',
        'ข้าว',
        'word',
      ),
    ),
    { maxLength: 8 },
  )
  .map((pieces) => pieces.join(''));

async function createMatcher() {
  const { db } = (await createTestServices({ hasModels: false })).context;
  await sql`CREATE VIRTUAL TABLE temp.texts USING fts5 (terms, tokenize = 'ascii')`.execute(db);
  return async (text, query) => {
    await sql`REPLACE INTO texts (rowid, terms) VALUES (1, ${analyzeText(text)})`.execute(db);
    const { rows } = await sql`SELECT 1 FROM texts WHERE texts MATCH ${buildMatchQuery(query)}`.execute(db);
    return rows.length > 0;
  };
}

test.each(['', '   ', '"*()'])('builds no query from %j', (query) => {
  expect(buildMatchQuery(query)).toBeNull();
});

test('treats FTS5 operators as words', async () => {
  const isMatch = await createMatcher();

  expect(await isMatch('cats', 'cats OR dogs')).toBe(false);
});

test('any text with a word is a valid query that finds that text', async () => {
  const isMatch = await createMatcher();

  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      fc.pre(buildMatchQuery(text) !== null);
      expect(await isMatch(text, text)).toBe(true);
    }),
  );
});

test('any substring of Chinese text finds that text', async () => {
  const isMatch = await createMatcher();
  const text = '线粒体通过呼吸作用产生能量';

  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), fc.integer({ min: 1, max: 6 }), async (start, length) => {
      expect(await isMatch(text, text.slice(start, start + length))).toBe(true);
    }),
  );
});
