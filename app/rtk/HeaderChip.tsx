import type { ReactNode } from 'react';

export function HeaderChip(): ReactNode {
  return null;
}
