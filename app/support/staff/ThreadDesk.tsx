import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/src/components/images/Avatar';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { Button, IconButton } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Panel } from '@/src/components/ui/Panel';
import { Sheet } from '@/src/components/ui/Sheet';
import { hasCode } from '@/src/domain/errors';
import { useDesk } from '@/src/hooks/support/useConsole';
import { useIsWide } from '@/src/hooks/useTheme';
import { CustomerPanel } from '../../shop/staff/CustomerPanel';
import { ConversationPane } from '../ConversationPane';

/** From this window width, the user's tier and orders stand beside the conversation. */
const THREE_COLUMNS_FROM = 1200;

export function ThreadDesk({ userId, onDone }: { userId: string; onDone(): void }): ReactNode {
  const { t } = useTranslation('support');
  const roomy = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const DoneButton = useIsWide() ? Button : IconButton;
  const { thread, conversation, markDone } = useDesk(userId, onDone);
  const [showingCustomer, setShowingCustomer] = useState(false);
  const { user, state } = thread.data ?? {};

  if (hasCode(thread.error, 'common.not_found', 'common.invalid')) {
    return <EmptyState icon="help-circle" title={t('console.gone')} hint={t('console.gone_hint')} />;
  }

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        {user && (
          <Panel className="mx-4 mb-2 flex-row flex-wrap items-center justify-end py-1 pl-3">
            <View className="min-w-[6.5rem] flex-1">
              <TwoLines main={user.nickname} detail={user.phone} />
            </View>
            {!roomy && (
              <IconButton
                icon="receipt-outline"
                label={t('console.customer')}
                onPress={() => setShowingCustomer(true)}
              />
            )}
            <DoneButton
              variant="quiet"
              icon="checkmark-done"
              label={t(state === 'done' ? 'console.states.done' : 'console.mark')}
              disabled={state === 'done' || markDone.busy}
              onPress={markDone.run}
            />
          </Panel>
        )}
        <ConversationPane
          conversation={conversation}
          portrait={<Avatar image={user?.avatar} name={user?.nickname ?? ''} size={32} />}
          prompt={t('console.write')}
        />
      </View>
      {roomy && (
        <View className="w-[340px] border-l border-border">
          <ScrollBody>
            <CustomerPanel userId={userId} />
          </ScrollBody>
        </View>
      )}
      {showingCustomer && (
        <Sheet title={t('console.customer')} onClose={() => setShowingCustomer(false)}>
          <CustomerPanel userId={userId} />
        </Sheet>
      )}
    </View>
  );
}
