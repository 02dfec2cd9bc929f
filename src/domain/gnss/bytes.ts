/** Engines limit how many arguments one call takes. */
const BYTES_PER_CALL = 8192;

/** One character for each byte. A phone's `TextDecoder` reads only UTF-8. */
export function toLatin1(bytes: Uint8Array): string {
  if (bytes.length <= BYTES_PER_CALL) return Reflect.apply(String.fromCharCode, null, bytes);
  const half = bytes.length >> 1;
  return toLatin1(bytes.subarray(0, half)) + toLatin1(bytes.subarray(half));
}

export function toUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}
