import type { ReactNode } from 'react';
import { StatusChip } from '@/src/components/rtk/StatusChip';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function HeaderChip(): ReactNode {
  const navigation = useAppNavigation();
  return <StatusChip onPress={() => navigation.navigate('RtkConnect')} />;
}
