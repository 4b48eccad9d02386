import { useState } from 'react';

import { useBundledFonts } from '../../src/ui/fonts';
import type { PreviewHandle } from '../previewHandle';
import { ControlPanel } from './ControlPanel';
import './panel.css';

/** The iframe gives the app a window of its own, so its modals and dimensions are a phone's. */
export function PreviewPage() {
  const [frame, setFrame] = useState<{ preview: PreviewHandle; reload: () => void } | null>(null);
  useBundledFonts();

  function connectToFrame(frameWindow: Window | null): void {
    if (!frameWindow?.preview) return;
    setFrame({ preview: frameWindow.preview, reload: () => frameWindow.location.reload() });
  }

  return (
    <div className="preview-page">
      <iframe
        title="Phone"
        src="/?phone"
        onLoad={(event) => connectToFrame(event.currentTarget.contentWindow)}
      />
      <aside aria-label="Control panel">{frame && <ControlPanel {...frame} />}</aside>
    </div>
  );
}
