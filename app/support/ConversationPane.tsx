import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Composer } from '@/src/components/community/Composer';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { Transcript } from '@/src/components/support/Transcript';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { MESSAGE_LENGTH, PICTURES_AT_ONCE } from '@/src/domain/support/rules';
import { useConversation } from '@/src/hooks/support/useConversation';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useToast } from '@/src/hooks/useToast';
import type { Conversation } from '@/src/services/support/conversation';

interface ConversationPaneProps {
  conversation: Conversation;
  /** The other side's picture. */
  portrait: ReactNode;
  prompt: string;
  empty?: ReactNode;
}

/** A thread and its composer, for either end. */
export function ConversationPane({
  conversation,
  portrait,
  prompt,
  empty,
}: ConversationPaneProps): ReactNode {
  const { t } = useTranslation(['support', 'common']);
  const confirm = useConfirm();
  const toast = useToast();
  const transcript = useConversation(conversation);
  const { remarks, loading } = transcript;
  const earlier = useAction(conversation.loadEarlier);
  const giveUp = useAction(async (id: string) => {
    const question = {
      title: t('give_up.title'),
      message: t('give_up.message'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm({ ...question, destructive: true })) await conversation.giveUp(id);
  });

  return (
    <View className="flex-1">
      {!!transcript.error && (
        <View className="px-4 pb-2">
          <RetryBanner query={transcript} />
        </View>
      )}
      {remarks.length > 0 ? (
        <Transcript
          remarks={remarks}
          portrait={portrait}
          earlier={transcript.hasEarlier ? earlier : undefined}
          onResend={conversation.resend}
          onGiveUp={giveUp.run}
        />
      ) : (
        <ScrollBody>{loading ? <Loading /> : !transcript.error && empty}</ScrollBody>
      )}
      <Composer
        spec={{ name: conversation.name, maxLength: MESSAGE_LENGTH, maxImages: PICTURES_AT_ONCE }}
        label={prompt}
        onSend={({ text, images }) => conversation.send(text, images).catch(toast.error)}
      />
    </View>
  );
}
