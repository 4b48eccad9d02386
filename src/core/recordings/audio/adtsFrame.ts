const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;

/** Returns the AudioSpecificConfig that the header of an ADTS frame implies. */
export function readAudioConfig(frame: Uint8Array): Uint8Array {
  const objectType = (frame[2]! >> 6) + 1;
  const frequencyIndex = (frame[2]! >> 2) & 0b1111;
  const channelConfiguration = ((frame[2]! & 1) << 2) | (frame[3]! >> 6);
  if (channelConfiguration === 0) {
    throw new Error('channelConfiguration (0) needs a program config element, which is not supported');
  }
  const bits = (objectType << 11) | (frequencyIndex << 7) | (channelConfiguration << 3);
  return Uint8Array.of(bits >> 8, bits & 0xff);
}

export function removeAdtsHeader(frame: Uint8Array): Uint8Array {
  const hasChecksum = (frame[1]! & 1) === 0;
  return frame.subarray(hasChecksum ? HEADER_BYTES + CHECKSUM_BYTES : HEADER_BYTES);
}
