import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Axis } from '@/src/contract/survey';
import { inNorth } from '@/src/domain/bearings/bearing';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { ListRow } from '../ui/ListRow';

export function AxisRow({ axis, actions }: { axis: Axis; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  return (
    <ListRow
      icon="flag"
      title={t('axis.title', {
        bearing: text.bearing({ degrees: axis.azimuthDeg, north: 'true' }),
        origin: axis.origin.name,
      })}
      detail={text.summary(inNorth(axis.facing, 'magnetic') ?? axis.facing)}
      actions={actions}
    />
  );
}
