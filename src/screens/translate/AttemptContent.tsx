import { useTranslation } from 'react-i18next';

import { getLanguage } from '../../core/translation/languages';
import type { TranslationAttempt } from '../../core/translation/Translation';
import { Text } from '../../ui/Text';
import { OutputText } from './OutputText';
import { ProgressRow } from './ProgressRow';
import { TranslationActions } from './TranslationActions';

/** The output of `attempt`, followed by its progress, its actions or the reason that it ended. */
export function AttemptContent({ attempt, onStop }: { attempt: TranslationAttempt; onStop?: () => void }) {
  const { t } = useTranslation();
  const { output, status, to } = attempt;

  function renderStatus() {
    if (status === 'translating')
      return <ProgressRow label={t('translate.result.translating')} onStop={onStop} />;
    if (status === 'done')
      return <TranslationActions translation={attempt} caption={getLanguage(to).nativeName} />;
    return (
      <Text
        variant="secondary"
        weight="medium"
        color={status === 'translation_stopped' ? 'secondaryText' : 'danger'}
      >
        {t(`failures.${status}`)}
      </Text>
    );
  }

  return (
    <>
      {output !== '' && <OutputText text={output} language={to} />}
      {renderStatus()}
    </>
  );
}
