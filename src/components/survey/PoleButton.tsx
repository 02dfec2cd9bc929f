import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMetres } from '@/src/domain/survey/units';
import { useSatellites } from '@/src/hooks/rtk/useLive';
import { usePoleHeight } from '@/src/hooks/rtk/usePoleHeight';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The pole height that the next capture will use, and the satellite count. It opens the pole height. */
export function PoleButton(): ReactNode {
  const { t } = useTranslation('survey');
  const { poleHeightM, edit } = usePoleHeight();
  const satellites = useSatellites();
  if (poleHeightM === null) return null;
  return (
    <Touchable onPress={() => edit()} className="ml-auto min-h-11 items-end justify-center">
      <Text variant="small" weight="medium" ink="primary" numeric>
        {t('field.pole', { length: formatMetres(poleHeightM, 3) })}
      </Text>
      {satellites !== null && (
        <Text variant="caption" ink="secondary" numeric>
          {t('field.satellites', { count: satellites })}
        </Text>
      )}
    </Touchable>
  );
}
