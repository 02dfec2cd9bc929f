import type { Format } from '../job';
import { dxf } from './dxf';
import { kml } from './kml';
import { pdf } from './pdf';
import { xlsx } from './xlsx';

/** By file extension, in the order that the screen offers them. */
export const formats = { pdf, xlsx, kml, dxf } satisfies Record<string, Format>;

export type FormatId = keyof typeof formats;
export const formatIds = Object.keys(formats) as FormatId[];
