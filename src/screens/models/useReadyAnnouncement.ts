import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { announce } from '../../ui/announce';

/** Tells a screen reader when a set becomes ready. */
export function useReadyAnnouncement(): void {
  const { t } = useTranslation();
  const readySetIds = useAtomValue(useServices().models.readySetsAtom);
  const previousSetIds = useRef(readySetIds);

  useEffect(() => {
    for (const setId of readySetIds.filter((id) => !previousSetIds.current.includes(id))) {
      announce(t('models.readyAnnouncement', { name: t(`models.sets.${setId}.name`) }));
    }
    previousSetIds.current = readySetIds;
  }, [readySetIds, t]);
}
