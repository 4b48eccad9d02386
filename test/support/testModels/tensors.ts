export interface Tensor {
  name: string;
  /** The fastest-varying dimension comes first, as in ggml. */
  shape: number[];
  getValue: (index: number) => number;
}

/** Returns a seeded generator of values in [-scale, scale). */
export function createRandomWeights(scale: number): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state / 2 ** 31 - 1) * scale;
  };
}

export function encodeInt32(...values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

function createValues({ shape, getValue }: Omit<Tensor, 'name'>): Float32Array {
  const elementCount = shape.reduce((product, size) => product * size, 1);
  return new Float32Array(elementCount).map((_value, index) => getValue(index));
}

export function encodeFloat32(tensor: Omit<Tensor, 'name'>): Buffer {
  return Buffer.from(createValues(tensor).buffer);
}

/** Truncates the mantissa, and flushes subnormal values to zero. */
function convertToFloat16Bits(float32Bits: number): number {
  const exponent = ((float32Bits >>> 23) & 0xff) - 127 + 15;
  if (exponent <= 0) return 0;
  return ((float32Bits >>> 16) & 0x8000) | (exponent << 10) | ((float32Bits >>> 13) & 0x3ff);
}

export function encodeFloat16(tensor: Tensor): Buffer {
  const bits = new Uint32Array(createValues(tensor).buffer).map(convertToFloat16Bits);
  return Buffer.from(new Uint16Array(bits).buffer);
}
