import { formatCentimetres, formatMetres } from '@/src/domain/survey/units';
import { formatNumber } from '@/src/domain/text/numbers';

/** In whichever unit suits its size. */
export function formatLength(metres: number): string {
  if (metres < 0.9995) return formatCentimetres(metres);
  if (metres < 999.95) return formatMetres(metres, 1);
  return `${formatNumber(metres / 1000, metres < 100_000 ? 1 : 0)} km`;
}

export function formatBytes(bytes: number): string {
  return bytes < 999_950 ? `${formatNumber(bytes / 1e3, 1)} kB` : `${formatNumber(bytes / 1e6, 2)} MB`;
}
