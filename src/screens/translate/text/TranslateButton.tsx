import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import type { TextMode } from './useTextMode';

export function TranslateButton({ textMode }: { textMode: TextMode }) {
  const { t } = useTranslation();
  const { attempt, text, isTooLong } = textMode;

  if (attempt?.status === 'translating')
    return <Button label={t('common.stop')} variant="neutral" onPress={textMode.stop} />;
  if (attempt?.status === 'done')
    return <Button label={t('translate.text.startNew')} variant="soft" onPress={textMode.clear} />;
  return (
    <Button
      label={attempt ? t('common.retry') : t('translate.text.submit')}
      disabled={text.trim() === '' || isTooLong}
      onPress={() => textMode.translate()}
    />
  );
}
