import { useState } from 'react';

import type { ExternalFile } from '../../src/ports/FileStore';
import type { PreviewHandle } from '../previewHandle';
import { SAMPLE_FILES } from '../samples/sampleFiles';
import { ActionButton } from './ActionButton';

export function ShareControls({ preview }: { preview: PreviewHandle }) {
  const { filePicker, shareReceiver } = preview.adapters;
  const [text, setText] = useState('');

  function shareFiles(files: ExternalFile[]): void {
    if (files.length > 0) shareReceiver.share(files.map((file) => ({ kind: 'file', file })));
  }

  function shareText(): void {
    if (text.trim()) shareReceiver.share([{ kind: 'text', text }]);
    setText('');
  }

  return (
    <section>
      <h2>Share from another app</h2>
      <div className="actions">
        <ActionButton
          label="Sample lecture"
          onPress={async () => shareFiles([await preview.fetchSampleFile('lecture')])}
        />
        <ActionButton
          label="Any file…"
          onPress={async () => shareFiles(await filePicker.pickFiles([], { allowsMultiple: true }))}
        />
      </div>
      <div className="actions">
        <input
          aria-label="Text or link"
          placeholder="Text or link"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <ActionButton label="Share" onPress={shareText} />
      </div>
      <p>
        To try the app’s own import, download the sample{' '}
        <a href={SAMPLE_FILES.lecture.url} download={SAMPLE_FILES.lecture.name}>
          lecture
        </a>
        ,{' '}
        <a href={SAMPLE_FILES.paper.url} download={SAMPLE_FILES.paper.name}>
          PDF
        </a>{' '}
        or{' '}
        <a href={SAMPLE_FILES.whiteboard.url} download={SAMPLE_FILES.whiteboard.name}>
          image
        </a>
        .
      </p>
    </section>
  );
}
