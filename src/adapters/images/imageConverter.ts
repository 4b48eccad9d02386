import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter } from '../../ports/ImageConverter';

const JPEG_QUALITY = 0.85;

/** Returns the URI of a JPEG in the library's cache directory. */
async function renderJpeg(sourceUri: string, maxSidePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Each of these holds a native bitmap that JavaScript's garbage collector would free too late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The first render applies the EXIF orientation and gives the upright size.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    // resize() also enlarges, and distorts if it gets both sides.
    if (Math.max(image.width, image.height) > maxSidePixels) {
      context.resize(image.width >= image.height ? { width: maxSidePixels } : { height: maxSidePixels });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createImageConverter(resolveUri: (relativePath: string) => string): ImageConverter {
  return {
    async convertToJpeg(sourcePath, destinationPath, maxSidePixels) {
      const destination = new File(resolveUri(destinationPath));
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(await renderJpeg(resolveUri(sourcePath), maxSidePixels)).move(destination);
    },
  };
}
