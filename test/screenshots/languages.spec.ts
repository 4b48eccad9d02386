import { createI18n } from '../../src/i18n/createI18n';
import { getButton } from '../e2e/support/buttons';
import { LECTURE_TITLE } from '../e2e/support/workspace';
import { expect, test } from './support/fixtures';

/** German has the longest words, and Japanese wraps without spaces. LANGUAGES=fr,ko selects others. */
const LANGUAGES = (process.env.LANGUAGES ?? 'de,ja').split(',');
const NARROW = { narrow: true };

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

for (const language of LANGUAGES) {
  const { t } = createI18n(language);

  test(`the first launch in ${language}`, async ({ app, page, capture }) => {
    await app.open({ start: 'welcome', language });
    await capture(`welcome-${language}`, NARROW);
    await getButton(page, t('models.setUp')).click();
    await expect(page.getByText(t('models.introduction'))).toBeVisible();
    await capture(`model-setup-${language}`, NARROW);
  });

  test(`Knowledge and chat in ${language}`, async ({ app, page, capture }) => {
    await app.open({ start: 'samples', language });
    await capture(`knowledge-${language}`, NARROW);
    await page
      .getByRole('button', { name: /^Spacing effects in learning/ })
      .last()
      .click();
    await capture(`source-${language}`, NARROW);
    await getButton(page, t('knowledge.detail.ask')).click();
    await page
      .getByRole('textbox', { name: t('chat.composer.placeholder') })
      .fill('What is the spacing effect?');
    await getButton(page, t('chat.composer.send')).click();
    await expect(getButton(page, t('chat.answer.copy'))).toBeVisible();
    await capture(`chat-answer-${language}`, NARROW);
  });

  test(`Recordings and the recorder in ${language}`, async ({ app, page, capture }) => {
    await app.open({ start: 'samples', language });
    await openTab(page, t('common.tabs.recordings'));
    await capture(`recordings-${language}`, NARROW);
    await getButton(page, t('recordings.record')).click();
    await expect(getButton(page, t('recordings.recorder.pause'))).toBeVisible();
    await capture(`recorder-${language}`, NARROW);
  });

  test(`the workspace in ${language}`, async ({ app, page, capture }) => {
    await app.open({ start: 'samples', language });
    await openTab(page, t('common.tabs.recordings'));
    await getButton(page, new RegExp(`^${LECTURE_TITLE}`)).click();
    await capture(`workspace-${language}`, NARROW);
    await page.getByRole('tab', { name: t('workspace.tabs.highlights') }).click();
    await getButton(page, t('workspace.highlights.generate')).click();
    await expect(getButton(page, t('workspace.highlights.copyAll'))).toBeVisible();
    await capture(`highlights-${language}`, NARROW);
  });

  test(`Translate in ${language}`, async ({ app, page, capture }) => {
    await app.open({ start: 'models', language });
    await openTab(page, t('common.tabs.translate'));
    await page.getByRole('textbox', { name: t('translate.text.label') }).fill('Where is the train station?');
    await getButton(page, t('translate.text.submit')).click();
    await expect(getButton(page, t('translate.result.copy'))).toBeVisible();
    await capture(`translate-text-${language}`, NARROW);
    await openTab(page, t('translate.modes.voice'));
    await capture(`translate-voice-${language}`, NARROW);
  });

  test(`settings and the paywall in ${language}`, async ({ app, page, capture }) => {
    await app.open({ language });
    await getButton(page, t('common.settings')).click();
    await capture(`settings-${language}`, NARROW);
    await page.getByRole('button', { name: t('settings.pro.free') }).click();
    await expect(page.getByText('$24.99', { exact: true })).toBeVisible();
    await capture(`paywall-${language}`, NARROW);
  });
}
