/** One AAC-LC frame holds 1,024 samples, here at 24 kHz. */
export const ADTS_FRAME_DURATION_MS = (1024 / 24_000) * 1000;

function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (byte) => parseInt(byte, 16));
}

// Mono frames from an AAC encoder. The tone's period divides the frame, so the frame can be repeated.
const SILENT_FRAME = parseHex('fff15840017ffc01182007');
const TONE_FRAME = parseHex(
  'fff158400bdffc00f830a927571b2bfbfffdb7ffbff5b713337ad369c564d7bf9aabbd808108cb2b285408542ae7eb' +
    '615855190b97c112512709c2519a51270946513bddd9a7094642519c03bd1909c1be0a937c1be17e5d05744942c59c',
);

/** Creates a playable ADTS stream. */
export function createAdtsFrames(frameCount: number, { isSilent = false } = {}): Uint8Array {
  const frame = isSilent ? SILENT_FRAME : TONE_FRAME;
  const bytes = new Uint8Array(frame.length * frameCount);
  for (let offset = 0; offset < bytes.length; offset += frame.length) bytes.set(frame, offset);
  return bytes;
}
