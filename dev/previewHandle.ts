import type { Session } from '../src/core/openSession';
import { applyControls } from './browser/applyControls';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { describeBrowserFile } from './browser/fileExchange';
import { deleteEntry, listFiles } from './browser/opfs';
import { createControls } from './controls';
import { fetchSampleFile } from './samples/sampleFiles';
import { installModels } from './samples/installModels';
import { loadSampleLibrary } from './samples/loadSampleLibrary';

export type PreviewHandle = ReturnType<typeof createPreviewHandle>;

declare global {
  interface Window {
    /** Set on the phone page. */
    preview?: PreviewHandle;
  }
}

/** The running app's services and stand-ins, for the control panel and the browser tests. */
export function createPreviewHandle() {
  const controls = createControls();
  const adapters = createBrowserAdapters(controls);
  applyControls(adapters, controls.getValues());
  controls.subscribe((changes) => applyControls(adapters, changes));
  let session: Session | null = null;

  function getSession(): Session {
    if (!session) throw new Error('The app has not opened a session');
    return session;
  }

  async function runInstantly(operation: () => Promise<void>): Promise<void> {
    const { speed } = controls.getValues();
    controls.setValues({ speed: 'instant' });
    await operation().finally(() => controls.setValues({ speed }));
  }

  return {
    adapters,
    controls,
    get services() {
      return session?.services;
    },
    get context() {
      return session?.context;
    },
    hasSession: () => session !== null,
    setSession: (openedSession: Session) => void (session = openedSession),
    describeFile: describeBrowserFile,
    fetchSampleFile,
    installModels: (setIds?: Parameters<typeof installModels>[1]) =>
      runInstantly(() => installModels(getSession(), setIds)),
    loadSampleLibrary: () => runInstantly(() => loadSampleLibrary(getSession(), controls)),
    /** Returns the preview to a first launch. The page must be reloaded afterwards. */
    async deleteAllData(): Promise<void> {
      await session?.close();
      for (const path of await listFiles('')) await deleteEntry(path);
      localStorage.clear();
    },
  };
}
