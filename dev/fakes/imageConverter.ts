import type { FileStore } from '../../src/ports/FileStore';
import type { ImageConverter } from '../../src/ports/ImageConverter';

const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };

/** Copies a JPEG or a PNG unchanged, and rejects any other content. */
export function createFakeImageConverter(fileStore: FileStore): ImageConverter {
  return {
    async convertToJpeg(sourcePath, destinationPath) {
      const header = await fileStore.readBytes(sourcePath, 0, 4);
      const isImage = Object.values(SIGNATURES).some((signature) =>
        signature.every((byte, index) => header[index] === byte),
      );
      if (!isImage) throw new Error(`sourcePath (${sourcePath}) is neither a JPEG nor a PNG`);
      await fileStore.copy(sourcePath, destinationPath);
    },
  };
}
