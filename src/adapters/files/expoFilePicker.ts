import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FileKind, FilePicker } from '../../ports/FilePicker';
import type { ExternalFile } from '../../ports/FileStore';
import { describeExternalFile } from './describeExternalFile';

// Android providers report types that they do not know, such as Markdown, as a byte stream.
const UNKNOWN_TYPES = Platform.OS === 'android' ? ['application/octet-stream'] : [];

const MIME_TYPES: Record<FileKind, string[]> = {
  audio: ['audio/*', 'application/ogg', ...UNKNOWN_TYPES],
  video: ['video/*'],
  text: ['text/*', ...UNKNOWN_TYPES],
  pdf: ['application/pdf'],
  image: ['image/*'],
  backup: ['application/zip', 'application/x-zip-compressed', ...UNKNOWN_TYPES],
};

function describeAssets({ assets }: ImagePickerResult): ExternalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    describeExternalFile(uri, { name: fileName, mimeType }),
  );
}

export const expoFilePicker: FilePicker = {
  async pickFiles(kinds, { allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: [...new Set(kinds.flatMap((kind) => MIME_TYPES[kind]))],
      multiple: allowsMultiple,
      // Android would copy on its main thread, before the storage check. iOS's own copy is short-lived.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name, mimeType, size }) =>
      describeExternalFile(uri, { name, mimeType, sizeBytes: size }),
    );
  },
  // The system photo picker needs no permission.
  pickFromPhotoLibrary: async (kind) =>
    describeAssets(
      await launchImageLibraryAsync({
        mediaTypes: kind === 'image' ? 'images' : 'videos',
        allowsMultipleSelection: true,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      }),
    ),
  async pickSaveDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { saveFile: (path) => new File(Paths.document, path).copy(directory) };
    } catch (error) {
      // Both platforms reject on cancellation, with different codes and this phrase.
      if (String(error).includes('cancelled by the user')) return null;
      throw error;
    }
  },
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? describeAssets(await launchCameraAsync({ mediaTypes: 'images' })) : 'permission_denied';
  },
};
