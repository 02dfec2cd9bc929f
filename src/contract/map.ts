import { z } from 'zod';
import type { EndpointTable } from './endpoint';

const isTileAddress = (url: string): boolean =>
  /^https?:\/\/\S+$/.test(url) && [...new Set(url.match(/{.*?}/g))].sort().join('') === '{x}{y}{z}';

/** A source of 256 px web-Mercator tiles. */
export const tileLayerSchema = z.object({
  kind: z.enum(['street', 'satellite']),
  url: z
    .string()
    .refine(isTileAddress, 'must be an http(s) address with {z}, {x}, {y} and no other placeholder'),
  /** It has no default, because the wrong one draws a site hundreds of metres out. */
  datum: z.enum(['wgs84', 'gcj02']),
  credit: z.string().default(''),
  maxZoom: z.int().min(1).max(24).default(18),
});
export type TileLayer = z.infer<typeof tileLayerSchema>;

export const mapEndpoints = {
  'GET /map/layers': {
    summary: 'The base maps that the operator has configured',
    reply: z.object({ layers: z.array(tileLayerSchema) }),
  },
} satisfies EndpointTable;
