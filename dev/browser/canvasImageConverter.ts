import type { ImageConverter } from '../../src/ports/ImageConverter';
import type { OpfsFileStore } from './opfsFileStore';

export function createCanvasImageConverter(fileStore: OpfsFileStore): ImageConverter {
  return {
    async convertToJpeg(sourcePath, destinationPath, maxSidePixels) {
      const image = await createImageBitmap(new Blob([await fileStore.readFile(sourcePath)]));
      const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      await fileStore.replaceFile(destinationPath, await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  };
}
