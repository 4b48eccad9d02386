import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageConverter } from '../../ports/ImageConverter';
import { decodePng } from './decodePng';
import { flattenImage, hasTransparency } from './flattenImage';

const JPEG_QUALITY = 0.85;
/** A thumbnail of this size shows whether an image is transparent, so that a photo is never decoded in JavaScript. */
const PROBE_SIZE = { width: 64, height: 64 };

interface Size {
  width?: number;
  height?: number;
}

type RenderImage = (source: string | ImageRef, size?: Size) => Promise<ImageRef>;

/** Releases the native bitmaps of `operation` when it ends. JavaScript's garbage collector would be too late. */
async function withRenderer<Result>(
  operation: (renderImage: RenderImage) => Promise<Result>,
): Promise<Result> {
  const nativeObjects: { release(): void }[] = [];
  try {
    return await operation(async (source, size) => {
      const context = ImageManipulator.manipulate(source);
      nativeObjects.push(context);
      if (size) context.resize(size);
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** resize() also enlarges, and distorts if it gets both sides. */
function limitSize({ width, height }: ImageRef, maxSidePixels: number): Size {
  return width >= height
    ? { width: Math.min(width, maxSidePixels) }
    : { height: Math.min(height, maxSidePixels) };
}

/** `pixels` is null if `image` has no alpha channel. `uri` is an unused name in the library's cache directory. */
async function readPixels(image: ImageRef) {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    return { pixels: await decodePng(await file.bytes()), uri: file.uri };
  } finally {
    file.delete();
  }
}

/** The JPEG encoder turns transparent pixels black, and the library can fill a background only on the web. */
async function removeTransparency(image: ImageRef, renderImage: RenderImage): Promise<ImageRef> {
  const probe = await readPixels(await renderImage(image, PROBE_SIZE));
  if (!probe.pixels || !hasTransparency(probe.pixels)) return image;
  const { pixels, uri } = await readPixels(image);
  if (!pixels) return image;
  const file = new File(`${uri}.bmp`);
  file.write(await flattenImage(pixels));
  return renderImage(file.uri).finally(() => file.delete());
}

/** Returns the URI of a JPEG in the library's cache directory. */
function renderJpeg(sourceUri: string, maxSidePixels: number): Promise<string> {
  return withRenderer(async (renderImage) => {
    // The first render applies the EXIF orientation and gives the upright size.
    const original = await renderImage(sourceUri);
    const resized = await renderImage(original, limitSize(original, maxSidePixels));
    const opaque = await removeTransparency(resized, renderImage);
    return (await opaque.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  });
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
