export interface ImageFormat {
  mimeType: string;
  extension: string;
}

const formats: [signature: RegExp, format: ImageFormat][] = [
  [/^\xff\xd8\xff/, { mimeType: 'image/jpeg', extension: 'jpg' }],
  [/^\x89PNG\r\n/, { mimeType: 'image/png', extension: 'png' }],
  [/^RIFF[^]{4}WEBP/, { mimeType: 'image/webp', extension: 'webp' }],
];

/** What a file is by its first bytes, if it is one of the types that the app and the server exchange. */
export function formatOf(bytes: Uint8Array): ImageFormat | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return formats.find(([signature]) => signature.test(start))?.[1];
}
