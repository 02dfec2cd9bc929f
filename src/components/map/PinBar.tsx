import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pinning } from '@/src/hooks/map/usePinning';
import { Button } from '../ui/Button';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

export function PinBar({
  pinning: { building, drawn, active, setActive, drop },
}: {
  pinning: Pinning;
}): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  if (!building) return null;
  const state = active ? 'tap' : drawn ? 'rough' : 'unplaced';
  return (
    <Wrap className="items-center justify-end px-4 pb-3">
      <Text
        variant="small"
        ink={active ? 'primary' : 'secondary'}
        weight={active ? 'semibold' : 'normal'}
        aria-live="polite"
        numberOfLines={3}
        className="min-w-[8rem] flex-1"
      >
        {t(`pin.${state}`, { name: building.name })}
      </Text>
      {active && building.pin && (
        <Button variant="danger" label={t('common:remove')} onPress={() => drop(null)} />
      )}
      <Button
        variant="secondary"
        icon={active ? undefined : 'location'}
        label={active ? t('common:cancel') : t(drawn ? 'pin.move' : 'pin.place')}
        onPress={() => setActive(!active)}
      />
    </Wrap>
  );
}
