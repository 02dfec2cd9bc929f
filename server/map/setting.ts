import { z } from 'zod';
import { tileLayerSchema } from '@/src/contract/map';

export const mapLayersSetting = z
  .string()
  .default('[]')
  .transform((text, { issues }): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      issues.push({ code: 'custom', message: 'must be a JSON list of layers', input: text });
      return z.NEVER;
    }
  })
  .pipe(
    z
      .array(tileLayerSchema.strict())
      .refine(
        (layers) => new Set(layers.map(({ kind }) => kind)).size === layers.length,
        'takes one layer of each kind',
      ),
  );
