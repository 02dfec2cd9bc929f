import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SchoolId } from '@/src/contract/study';
import { useSchoolGate } from '@/src/hooks/study/useSchoolGate';
import { schoolIds, schools } from '@/src/services/study/schools';
import { LockPill } from '../membership/TierPills';
import { Choices } from '../ui/Choices';
import { IconDisc } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SchoolProps {
  /** A locked school opens the upsell sheet instead. */
  onChoose(school: SchoolId): void;
}

export function SchoolTiles({ onChoose }: SchoolProps): ReactNode {
  const { t } = useTranslation('study');
  const { admit } = useSchoolGate();
  return (
    <Wrap>
      {schoolIds.map((id) => {
        const { icon, paid } = schools[id];
        return (
          <Touchable
            key={id}
            onPress={() => admit(id) && onChoose(id)}
            className="min-w-[8rem] grow basis-[45%] gap-0.5 rounded-lg border border-border bg-surface p-3"
          >
            <View className="mb-1.5 flex-row items-start justify-between">
              <IconDisc name={icon} size={36} />
              {paid && <LockPill feature={paid} />}
            </View>
            <Text weight="semibold">{t(`${id}.name`)}</Text>
            <Text variant="caption" ink="secondary">
              {t(`${id}.hint`)}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

export function SchoolChoices({ value, onChoose }: SchoolProps & { value: SchoolId }): ReactNode {
  const { t } = useTranslation('study');
  const { admit, lockOf } = useSchoolGate();
  return (
    <Choices
      bare
      perRow={2}
      label={t('reference.school')}
      options={schoolIds.map((id) => ({
        value: id,
        label: t(`${id}.name`),
        icon: lockOf(id) ? 'lock-closed' : schools[id].icon,
      }))}
      value={value}
      onChange={(id) => admit(id) && onChoose(id)}
    />
  );
}
