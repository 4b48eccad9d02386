import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../../state/routes';
import { useServices } from '../../../../state/services';
import { useAction, useShowFailure } from '../../../../state/useAction';
import { announce } from '../../../../ui/announce';

export function useGenerateHighlights(recordingId: string) {
  const { t } = useTranslation();
  const { highlights } = useServices();
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();
  const progress = useAtomValue(highlights.progressAtom)[recordingId];

  const generate = useAction(async () => {
    const outcome = await highlights.generate(recordingId);
    if (outcome.ok) announce(t('workspace.highlights.generated', { count: outcome.value }));
    else if (outcome.code === 'model_missing') navigation.navigate('ModelSetup', { requiredSet: 'language' });
    else if (outcome.code !== 'cancelled') showFailure(outcome.code);
  });

  return {
    /** From 0 to 1, or undefined when nothing is being generated. */
    progress,
    generate: () => generate.run(),
    cancel: () => highlights.cancel(recordingId),
  };
}
