import { createTestServices } from '../../../test/support/createTestServices';
import { ENGLISH_TO_SPANISH, speakUtterance } from '../../../test/support/translation';
import { findLanguageCode } from './languages';

describe('languages', () => {
  test.each([
    ['de-AT', 'de'],
    ['zh-Hant-HK', 'zh-Hant'],
    ['zh-TW', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['nb-NO', 'no'],
    ['iw-IL', 'he'],
    ['cy-GB', undefined],
  ])('locale %s maps to %s', (locale, expectedCode) => {
    expect(findLanguageCode(locale)).toBe(expectedCode);
  });

  test('the chosen pair survives a relaunch', async () => {
    const testServices = await createTestServices({ hasModels: false });
    testServices.services.translation.selectLanguage('to', 'ja');

    const { context, services } = await testServices.relaunch();

    expect(context.store.get(services.translation.pairAtom)).toEqual({ from: 'en', to: 'ja' });
  });

  test("choosing the other side's language swaps the pair", async () => {
    const { context, services } = await createTestServices({ hasModels: false });

    services.translation.selectLanguage('from', 'es');

    expect(context.store.get(services.translation.pairAtom)).toEqual({ from: 'es', to: 'en' });
  });

  test('the last choice is the first recent language', async () => {
    const { context, services } = await createTestServices({ hasModels: false });

    services.translation.selectLanguage('to', 'ja');

    expect(context.store.get(services.translation.recentLanguagesAtom)).toEqual(['ja', 'en', 'es']);
  });
});

describe('the history', () => {
  test('keeps a translation across a relaunch', async () => {
    const testServices = await createTestServices();
    await testServices.services.translation.text.translate('Thank you.', ENGLISH_TO_SPANISH);

    const { services } = await testServices.relaunch();

    expect((await services.translation.listHistory()).translations).toMatchObject([
      { mode: 'text', from: 'en', to: 'es', input: 'Thank you.', output: 'Gracias.' },
    ]);
  });

  test('is paged newest first, with no gap among equal times', async () => {
    const { context, services } = await createTestServices({ hasModels: false });
    const ids = Array.from({ length: 45 }, (_, index) => `translation-${index}`);
    const fields = { ...ENGLISH_TO_SPANISH, mode: 'text', input: 'a', output: 'b', createdAt: 1 } as const;
    await context.db
      .insertInto('translations')
      .values(ids.map((id) => ({ ...fields, id })))
      .execute();

    const firstPage = await services.translation.listHistory();
    const lastPage = await services.translation.listHistory(firstPage.nextCursor);

    expect([...firstPage.translations, ...lastPage.translations].map(({ id }) => id)).toEqual(ids.reverse());
  });

  test('loses only the deleted translation', async () => {
    const { translation } = (await createTestServices()).services;
    await translation.text.translate('Thank you.', ENGLISH_TO_SPANISH);
    await translation.text.translate('Good morning.', ENGLISH_TO_SPANISH);

    await translation.deleteTranslation((await translation.listHistory()).translations[0]!.id);

    expect((await translation.listHistory()).translations).toMatchObject([{ output: 'Gracias.' }]);
  });

  test('empties the conversation when it is cleared', async () => {
    const testServices = await createTestServices();
    const { translation } = testServices.services;
    await speakUtterance(testServices, 'Thank you.');

    await translation.clearHistory();

    expect(testServices.context.store.get(translation.conversation.utterancesAtom)).toEqual([]);
  });
});
