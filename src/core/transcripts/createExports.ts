import { listParagraphs } from '../recordings/paragraphStore';
import { findRecording, type Recording } from '../recordings/recordingStore';
import type { CoreContext } from '../runtime/CoreContext';
import { TEMPORARY_DIRECTORY } from '../runtime/storagePaths';
import { createFileName } from './createFileName';
import { EXPORT_FILE_TYPES, formatTranscript, type ExportFormat } from './formatTranscript';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/transcript-export`;

/** Android's share sheet selects apps by this type. Any other extension is shared as `audio/*`. */
const AUDIO_MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
};

interface ExportOptions {
  format: ExportFormat;
  /** The translated text that stands for an unclear passage. */
  unclearLabel: string;
}

export function createExports({ adapters: { fileStore, shareSheet }, db }: CoreContext) {
  async function getRecording(recordingId: string): Promise<Recording> {
    const recording = await findRecording(db, recordingId);
    if (!recording) throw new Error(`recordingId (${recordingId}) does not exist`);
    return recording;
  }

  async function exportTranscript(
    recordingId: string,
    { format, unclearLabel }: ExportOptions,
  ): Promise<string> {
    const { title } = await getRecording(recordingId);
    return formatTranscript(format, {
      title,
      paragraphs: await listParagraphs(db, recordingId),
      unclearLabel,
    });
  }

  return {
    exportTranscript,

    async shareTranscript(recordingId: string, options: ExportOptions): Promise<void> {
      const { title } = await getRecording(recordingId);
      const { extension, mimeType } = EXPORT_FILE_TYPES[options.format];
      const path = `${EXPORT_DIRECTORY}/transcript.${extension}`;
      const bytes = new TextEncoder().encode(await exportTranscript(recordingId, options));
      // The file outlives this call, because an Android receiver can read it after the share sheet has closed.
      await fileStore.delete(EXPORT_DIRECTORY);
      await fileStore.writeBytes(path, 0, bytes);
      await shareSheet.shareFile({ path, fileName: createFileName(title, extension), mimeType });
    },

    async shareAudio(recordingId: string): Promise<void> {
      const { title, filePath } = await getRecording(recordingId);
      const extension = filePath.slice(filePath.lastIndexOf('.') + 1);
      await shareSheet.shareFile({
        path: filePath,
        fileName: createFileName(title, extension),
        mimeType: AUDIO_MIME_TYPES[extension] ?? 'audio/*',
      });
    },
  };
}
