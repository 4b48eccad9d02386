export interface ImageConverter {
  /**
   * Writes an upright JPEG whose longer side is at most `maxSidePixels`. Transparent pixels become white.
   * Rejects if the image is undecodable.
   */
  convertToJpeg(sourcePath: string, destinationPath: string, maxSidePixels: number): Promise<void>;
}
