import type { Position } from '@/src/contract/common';
import { formatNumber } from '../text/numbers';

export const formatMetres = (metres: number, decimals = 2): string => `${formatNumber(metres, decimals)} m`;
export const formatCentimetres = (metres: number): string => `${formatNumber(metres * 100, 1)} cm`;
export const formatArea = (areaM2: number): string => `${formatNumber(areaM2, 1)} m²`;

/** One mu (亩) is a fifteenth of a hectare. */
export const toMu = (areaM2: number): number => (areaM2 * 15) / 10_000;

/** Stands where a figure cannot be given yet. */
export const NO_VALUE = '—';

export const orNone = (value: number | null | undefined, format: (value: number) => string): string =>
  typeof value === 'number' ? format(value) : NO_VALUE;

export const formatPosition = ({ lat, lon, h }: Position): string =>
  `${formatNumber(lat, 8)}°, ${formatNumber(lon, 8)}°, ${formatMetres(h, 3)}`;

/** What a point's marker has room for: the number that ends its name, or else the first character. */
export const shortName = (name: string): string => /\d{1,3}$/.exec(name)?.[0] ?? Array.from(name)[0] ?? '';
