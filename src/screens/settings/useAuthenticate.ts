import { useTranslation } from 'react-i18next';

import type { AuthenticationResult } from '../../ports/Authenticator';
import { useAdapters } from '../../state/services';

export function useAuthenticate(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { authenticator } = useAdapters();
  return () =>
    authenticator.authenticate({ message: t('settings.lock.prompt'), cancelLabel: t('common.cancel') });
}
