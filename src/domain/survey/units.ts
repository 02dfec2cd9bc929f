import { formatNumber } from '../text/numbers';

export const formatMetres = (metres: number, decimals = 2): string => `${formatNumber(metres, decimals)} m`;
export const formatCentimetres = (metres: number): string => `${formatNumber(metres * 100, 1)} cm`;
export const formatArea = (areaM2: number): string => `${formatNumber(areaM2, 1)} m²`;

/** One mu (亩) is a fifteenth of a hectare. */
export const toMu = (areaM2: number): number => (areaM2 * 15) / 10_000;
