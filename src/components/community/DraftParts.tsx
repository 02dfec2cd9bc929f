import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/src/domain/errors';
import type { DraftEditor } from '@/src/hooks/community/useDraft';
import type { Sending } from '@/src/hooks/community/useSending';
import { useErrorText } from '@/src/hooks/useWords';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RetryBanner } from '../ui/RetryBanner';
import { Text } from '../ui/Text';

const sources = [
  ['library', 'images-outline'],
  ['camera', 'camera-outline'],
] as const;

export function AttachButtons({ draft, disabled }: { draft: DraftEditor; disabled: boolean }): ReactNode {
  const { t } = useTranslation('images');
  return sources.map(([source, icon]) => (
    <IconButton
      key={source}
      icon={icon}
      label={t(`source.${source}`)}
      disabled={disabled || draft.preparing || draft.images.length >= draft.maxImages}
      onPress={() => draft.attach(source)}
    />
  ));
}

export function LengthCount({ draft: { length, maxLength } }: { draft: DraftEditor }): ReactNode {
  const { t } = useTranslation('community');
  return length > maxLength ? (
    <Text
      role="alert"
      variant="caption"
      weight="semibold"
      ink="danger"
      numeric
      className="shrink px-2 text-right"
    >
      {t('draft.over', { count: length - maxLength })}
    </Text>
  ) : (
    <Text variant="caption" ink="secondary" numeric className="shrink px-2 text-right">
      {length} / {maxLength}
    </Text>
  );
}

/** Offers a retry, unless the server has said why it will not take the draft as it is. */
export function SendFailure({ sending: { error, busy, run } }: { sending: Sending }): ReactNode {
  const errorText = useErrorText();
  return hasCode(error, 'community.sent_already', 'community.comments_closed', 'common.not_found') ? (
    <Notice tone="warning" text={errorText(error)} />
  ) : (
    <RetryBanner query={{ error, fetching: busy, retry: run }} />
  );
}
