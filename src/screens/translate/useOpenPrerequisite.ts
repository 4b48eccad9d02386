import type { FailureCode } from '../../i18n/Catalog';
import { useAppNavigation } from '../../state/routes';
import { useServices } from '../../state/services';

/** Returns a function that opens the screen that removes the cause of `code`. It returns false if there is none. */
export function useOpenPrerequisite(): (code: FailureCode) => boolean {
  const navigation = useAppNavigation();
  const { models } = useServices();

  return (code) => {
    if (code === 'quota_exceeded') navigation.navigate('Paywall', { reason: 'translations' });
    else if (code === 'model_missing')
      navigation.navigate('ModelSetup', {
        requiredSet: models.isSetReady('language') ? 'speech' : 'language',
      });
    else return false;
    return true;
  };
}
