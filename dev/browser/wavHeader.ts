export function createWavHeader(n: number): Uint8Array {
  const v = new DataView(new ArrayBuffer(44));
  const b = new Uint8Array(v.buffer);
  b.set(new TextEncoder().encode('RIFF    WAVEfmt '));
  b.set(new TextEncoder().encode('data'), 36);
  for (const [o, x] of [
    [4, n + 36],
    [16, 16],
    [20, 0x10001],
    [24, 16000],
    [28, 32000],
    [32, 0x100002],
    [40, n],
  ] as const)
    v.setUint32(o, x, true);
  return b;
}
