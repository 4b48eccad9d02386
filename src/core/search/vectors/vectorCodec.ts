/** Returns one bit per dimension, set where the component is positive, padded to whole 32-bit words. */
export function toSignBits(vector: Float32Array): Uint32Array {
  const words = new Uint32Array(Math.ceil(vector.length / 32));
  vector.forEach((value, index) => {
    if (value > 0) words[index >> 5]! |= 1 << (index & 31);
  });
  return words;
}

export function toBytes(array: Float32Array | Uint32Array): Uint8Array {
  return new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
}

/** A typed array of wider elements needs an aligned start, which a blob from a driver may not have. */
export function toAlignedBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : new Uint8Array(bytes).buffer;
}

export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index]! * second[index]!;
  return sum;
}
