import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconDisc } from '@/src/components/ui/Icon';
import { useAccount } from '@/src/hooks/useServices';
import { Screen } from '../navigation/Screen';
import { ConversationPane } from './ConversationPane';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation('support');
  return (
    <Screen title={t('title')} fixed>
      <ConversationPane
        conversation={useAccount().support.conversation()}
        portrait={<IconDisc name="headset" size={32} />}
        prompt={t('write')}
        empty={<EmptyState icon="chatbubbles" title={t('empty')} hint={t('empty_hint')} />}
      />
    </Screen>
  );
}
