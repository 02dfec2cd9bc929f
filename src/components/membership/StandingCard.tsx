import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lastToEnd, liveOn, type Holdings } from '@/src/domain/membership/entitlements';
import { Icon, IconDisc } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** The user's tier and when it ends. */
export function StandingCard({ entitlements, today }: Holdings): ReactNode {
  const { t } = useTranslation('membership');
  const [current, next] = liveOn(entitlements, today);
  const ended = lastToEnd(entitlements);

  if (!current) {
    return (
      <Panel role="group" aria-label={t('standing.label')} className="flex-row items-center gap-4 p-4">
        <IconDisc
          name={ended ? 'hourglass' : 'diamond-outline'}
          tone={ended ? 'warning' : 'primary'}
          size={56}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="title">
            {ended
              ? t('standing.ended', { tier: t(`tiers.${ended.tier}`), day: ended.expiresAt })
              : t('standing.free')}
          </Text>
          <Text variant="small" ink="secondary">
            {t(ended ? 'standing.ended_hint' : 'standing.free_hint')}
          </Text>
        </View>
      </Panel>
    );
  }

  return (
    <View
      role="group"
      aria-label={t('standing.label')}
      className="flex-row items-center gap-4 rounded-lg bg-primary px-4 py-5"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-onPrimary/20">
        <Icon name="diamond" size={28} ink="onPrimary" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="page" ink="onPrimary">
          {t('standing.member', { tier: t(`tiers.${current.tier}`) })}
        </Text>
        <Text ink="onPrimary" numeric>
          {t('standing.until', { day: current.expiresAt })}
        </Text>
        {next && (
          <Text variant="small" ink="onPrimary" numeric>
            {t('standing.then', { tier: t(`tiers.${next.tier}`), day: next.expiresAt })}
          </Text>
        )}
      </View>
    </View>
  );
}
