import { useTranslation } from 'react-i18next';

import type { ImportOrigin } from '../../../core/recordings/import/importFile';
import type { ExternalFile } from '../../../ports/FileStore';
import { useAdapters, useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { announce } from '../../../ui/announce';

/** Returns the actions that pick files and import them. The list shows their progress and failures. */
export function useImportRecordings() {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const { recordings } = useServices();

  const importFiles = useAction(async (files: ExternalFile[], origin: ImportOrigin) => {
    const results = await recordings.importFiles(files, origin);
    const count = results.filter((result) => result.ok).length;
    if (count > 0) announce(t('recordings.imports.imported', { count }));
  });
  const pickAndImport = useAction(async (pickFiles: () => Promise<ExternalFile[]>, origin: ImportOrigin) =>
    importFiles.run(await pickFiles(), origin),
  );

  /** The system rejects a second picker, which a double tap would request. */
  function openPicker(pickFiles: () => Promise<ExternalFile[]>, origin: ImportOrigin): void {
    if (!pickAndImport.isPending) pickAndImport.run(pickFiles, origin);
  }

  return {
    importAudio: () =>
      openPicker(() => filePicker.pickFiles(['audio'], { allowsMultiple: true }), 'imported_audio'),
    importVideoFiles: () =>
      openPicker(() => filePicker.pickFiles(['video'], { allowsMultiple: true }), 'imported_video'),
    importLibraryVideos: () => openPicker(() => filePicker.pickFromPhotoLibrary('video'), 'imported_video'),
  };
}
