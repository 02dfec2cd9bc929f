import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasCode } from '@/src/domain/errors';
import { formatMinute } from '@/src/domain/text/dates';
import { useErrorText } from '@/src/hooks/useWords';
import type { Remark } from '@/src/services/support/conversation';
import { Pictures } from '../community/Pictures';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A silence this long gets the time written after it. */
const PAUSE_MS = 5 * 60_000;

interface FailureProps {
  remark: Remark;
  onResend(): void;
  onGiveUp(): void;
}

function NotSent({ remark: { error }, onResend, onGiveUp }: FailureProps): ReactNode {
  const { t } = useTranslation('support');
  const errorText = useErrorText();
  const explained = !!error && !hasCode(error, 'common.offline');
  return (
    <View className="max-w-full flex-row items-center">
      <Text role="alert" variant="caption" weight="semibold" ink="danger" className="shrink pr-1 text-right">
        {explained ? t('state.refused', { reason: errorText(error) }) : t('state.failed')}
      </Text>
      <IconButton icon="refresh" label={t('resend')} onPress={onResend} />
      <IconButton icon="trash-outline" ink="secondary" label={t('give_up.label')} onPress={onGiveUp} />
    </View>
  );
}

interface BubbleProps extends FailureProps {
  previous: Remark | undefined;
  next: Remark | undefined;
  /** The other side's picture, 32 px wide. */
  portrait: ReactNode;
}

export function Bubble({ previous, next, portrait, ...failure }: BubbleProps): ReactNode {
  const { t } = useTranslation('support');
  const { own, text, image, sentAt, state } = failure.remark;
  const afterPause = !previous || Date.parse(sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;
  const startsRun = afterPause || previous.own !== own;
  const endsRun = next?.own !== own || next.state !== state;

  return (
    <View className="gap-2">
      {afterPause && (
        <Text variant="caption" ink="secondary" numeric className="pt-2 text-center">
          {formatMinute(sentAt)}
        </Text>
      )}
      <View className={`flex-row gap-2 ${own ? 'justify-end pl-12' : 'pr-8'}`}>
        {!own && <View className="w-8">{startsRun && portrait}</View>}
        <View className={`max-w-[520px] flex-1 gap-1 ${own ? 'items-end' : 'items-start'}`}>
          {image && (
            <View className="w-56 max-w-full">
              <Pictures images={[image]} />
            </View>
          )}
          {!!text && (
            <View
              className={`max-w-full rounded-2xl border px-4 py-2 ${own ? 'rounded-tr-none border-primary bg-primary' : 'rounded-tl-none border-border bg-surface'}`}
            >
              <Text selectable ink={own ? 'onPrimary' : 'text'}>
                {text}
              </Text>
            </View>
          )}
          {state === 'failed' && <NotSent {...failure} />}
          {state !== 'failed' && own && endsRun && (
            <View className="flex-row items-center gap-1">
              <Icon name={state === 'sent' ? 'checkmark' : 'time-outline'} size={14} ink="secondary" />
              <Text variant="caption" ink="secondary">
                {t(`state.${state}`)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
