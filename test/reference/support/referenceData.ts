import { existsSync } from 'node:fs';
import path from 'node:path';

/** A path inside the folder of other people's logs and texts, which stays outside the repository. */
export function referencePath(...parts) {
  const folder = process.env.REFERENCE_DATA;
  if (!folder || !existsSync(folder))
    throw new Error('Set REFERENCE_DATA to the folder that holds gnss/ and classics/.');
  return path.resolve(folder, ...parts);
}
