import { useTranslation } from 'react-i18next';

import type { ExternalFile } from '../../../ports/FileStore';
import { useAdapters, useServices } from '../../../state/services';
import { useAction } from '../../../state/useAction';
import { useToast } from '../../../ui/useToast';

/** Returns the handlers that open a picker and import what the user picks into `categoryId`. */
export function useFileImport(categoryId: string) {
  const { t } = useTranslation();
  const { filePicker, urlOpener } = useAdapters();
  const { knowledge } = useServices();
  const showToast = useToast();
  const openSettings = useAction(urlOpener.openAppSettings);

  const { run } = useAction(async (pickFiles: () => Promise<ExternalFile[] | 'permission_denied'>) => {
    const files = await pickFiles();
    if (files === 'permission_denied') {
      const action = { label: t('common.openPhoneSettings'), onPress: openSettings.run };
      showToast({ message: t('failures.camera_denied'), tone: 'danger', action });
    } else if (files.length > 0) {
      await knowledge.clearSuccessfulImports();
      await knowledge.importFiles(files, categoryId);
    }
  });

  return {
    importFiles: () => run(() => filePicker.pickFiles(['text', 'pdf', 'image'], { allowsMultiple: true })),
    importPhotos: () => run(() => filePicker.pickFromPhotoLibrary('image')),
    importFromCamera: () => run(filePicker.takePhoto),
  };
}
