import { registerRootComponent } from 'expo';

import { App } from '../src/app/App';
import { PreviewPage } from './panel/PreviewPage';
import { SystemBars } from './phone/SystemBars';
import { createPreviewHandle } from './previewHandle';

function registerPhonePage(): void {
  const preview = createPreviewHandle();
  window.preview = preview;
  registerRootComponent(() => (
    <>
      <App adapters={preview.adapters} onSessionOpen={preview.setSession} />
      <SystemBars preview={preview} />
    </>
  ));
}

// The preview page embeds `/?phone`, which is the app alone.
if (new URLSearchParams(location.search).has('phone')) registerPhonePage();
else registerRootComponent(PreviewPage);
