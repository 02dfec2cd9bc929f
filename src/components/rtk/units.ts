import { formatNumber } from '@/src/domain/text/numbers';

export function formatLength(metres: number): string {
  if (metres < 0.9995) return `${formatNumber(metres * 100, 1)} cm`;
  if (metres < 999.95) return `${formatNumber(metres, 1)} m`;
  return `${formatNumber(metres / 1000, metres < 100_000 ? 1 : 0)} km`;
}

export function formatBytes(bytes: number): string {
  return bytes < 999_950 ? `${formatNumber(bytes / 1e3, 1)} kB` : `${formatNumber(bytes / 1e6, 2)} MB`;
}
