// @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's, but these presets install Expo's
// UTF-8-only one. A phone has no global Buffer, so loading without it selects the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
