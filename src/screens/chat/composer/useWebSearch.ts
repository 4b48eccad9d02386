import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { createWebSearchUrl } from '../../../core/chat/webSearchUrl';
import { useServices } from '../../../state/services';
import { useOpenUrl } from '../../../state/useOpenUrl';

/** The "Search web" toggle. It turns itself off after one search, so that no later question leaves the phone. */
export function useWebSearch() {
  const openUrl = useOpenUrl();
  const isOffline = useAtomValue(useServices().models.networkStatusAtom) === 'offline';
  const [isEnabled, setIsEnabled] = useState(false);

  return {
    isEnabled,
    needsInternet: isEnabled && isOffline,
    toggle: () => setIsEnabled(!isEnabled),
    searchWeb(query: string): void {
      openUrl(createWebSearchUrl(query));
      setIsEnabled(false);
    },
  };
}
