import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRtkStatus } from '@/src/hooks/rtk/useLive';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

const looks = {
  disconnected: { tone: 'neutral', icon: 'ellipse-outline' },
  connecting: { tone: 'neutral', icon: 'sync' },
  float: { tone: 'warning', icon: 'contrast' },
  fixed: { tone: 'success', icon: 'ellipse' },
} as const;

export function StatusChip({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('rtk');
  const status = useRtkStatus();
  const label = t(`status.${status}`);
  return (
    <Touchable
      aria-label={t('chip', { status: label })}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <Pill label={label} {...looks[status]} />
    </Touchable>
  );
}
