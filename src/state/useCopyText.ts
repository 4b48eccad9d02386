import { useTranslation } from 'react-i18next';

import { useToast } from '../ui/useToast';
import { useAdapters } from './services';
import { useAction } from './useAction';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  return useAction(async (text: string) => {
    await clipboard.setText(text);
    showToast({ message: t('common.copied'), tone: 'success' });
  }).run;
}
