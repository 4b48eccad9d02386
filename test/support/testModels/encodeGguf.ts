import { encodeFloat32, encodeInt32, type Tensor } from './tensors';

const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const FLOAT32_TENSOR_TYPE = 0;
const ARRAY_TYPE_ID = 9;

type Scalar = string | number | boolean;

export type MetadataEntry = [key: string, type: keyof typeof VALUE_TYPES, value: Scalar | Scalar[]];

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

const VALUE_TYPES = {
  uint32: { id: 4, encode: (value: Scalar) => encodeInt32(Number(value)) },
  int32: { id: 5, encode: (value: Scalar) => encodeInt32(Number(value)) },
  float32: { id: 6, encode: (value: Scalar) => Buffer.from(Float32Array.of(Number(value)).buffer) },
  bool: { id: 7, encode: (value: Scalar) => Buffer.of(Number(value)) },
  string: { id: 8, encode: (value: Scalar) => encodeString(String(value)) },
};

function encodeMetadataEntry([key, typeName, value]: MetadataEntry): Buffer {
  const { id, encode } = VALUE_TYPES[typeName];
  const payload = Array.isArray(value)
    ? [encodeInt32(ARRAY_TYPE_ID, id), encodeUint64(value.length), ...value.map(encode)]
    : [encodeInt32(id), encode(value)];
  return Buffer.concat([encodeString(key), ...payload]);
}

function padToAlignment(buffer: Buffer): Buffer {
  return Buffer.concat([buffer], Math.ceil(buffer.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
}

export function encodeGguf(metadata: MetadataEntry[], tensors: Tensor[]): Buffer {
  const header = [
    Buffer.from('GGUF'),
    encodeInt32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.map(encodeMetadataEntry),
  ];
  const payloads: Buffer[] = [];
  let offsetBytes = 0;
  for (const tensor of tensors) {
    const payload = padToAlignment(encodeFloat32(tensor));
    header.push(
      encodeString(tensor.name),
      encodeInt32(tensor.shape.length),
      ...tensor.shape.map(encodeUint64),
    );
    header.push(encodeInt32(FLOAT32_TENSOR_TYPE), encodeUint64(offsetBytes));
    payloads.push(payload);
    offsetBytes += payload.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...payloads]);
}
