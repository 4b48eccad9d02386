import { useAdapters } from './services';
import { useAction, useShowFailure } from './useAction';

/** Returns a function that opens a web address in the browser, or says that it needs internet. */
export function useOpenUrl(): (url: string) => void {
  const { networkMonitor, urlOpener } = useAdapters();
  const showFailure = useShowFailure();
  return useAction(async (url: string) => {
    if ((await networkMonitor.getStatus()) === 'offline') showFailure('needs_internet');
    else await urlOpener.openUrl(url);
  }).run;
}
