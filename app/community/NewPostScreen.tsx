import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AttachButtons, LengthCount, SendFailure } from '@/src/components/community/DraftParts';
import { UploadProgress } from '@/src/components/community/UploadProgress';
import { AttachmentStrip } from '@/src/components/images/AttachmentStrip';
import { Button } from '@/src/components/ui/Button';
import { Panel } from '@/src/components/ui/Panel';
import { Text } from '@/src/components/ui/Text';
import { useDraft } from '@/src/hooks/community/useDraft';
import { postDraft, usePublishing } from '@/src/hooks/community/usePublishing';
import { useSending } from '@/src/hooks/community/useSending';
import { useConfirmDiscard } from '@/src/hooks/useConfirmDiscard';
import { useTheme } from '@/src/hooks/useTheme';
import { useToast } from '@/src/hooks/useToast';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';

export function NewPostScreen({ navigation }: ScreenProps<'NewPost'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { colours } = useTheme();
  const confirmDiscard = useConfirmDiscard();
  const toast = useToast();
  const publishing = usePublishing();
  const draft = useDraft(postDraft);
  const sending = useSending(draft, async (written) => {
    await publishing.post(written);
    toast.success(t('new.done'));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Community' });
  });

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    draft.discard();
    navigation.goBack();
  }

  const footer = (
    <>
      <UploadProgress images={draft.images} />
      {!!sending.error && (
        <View className="w-full">
          <SendFailure sending={sending} />
        </View>
      )}
      <Button
        variant="secondary"
        label={t('common:discard.confirm')}
        disabled={sending.busy || draft.text.length + draft.images.length === 0}
        onPress={discard}
        className="grow"
      />
      <Button
        icon="send"
        label={t('new.post')}
        busy={sending.busy}
        disabled={!draft.sendable}
        onPress={sending.run}
        className="grow-[3]"
      />
    </>
  );

  return (
    <Screen title={t('new.title')} footer={footer}>
      <Panel>
        <TextInput
          multiline
          autoFocus
          textAlignVertical="top"
          aria-label={t('new.text')}
          placeholder={t('new.prompt')}
          placeholderTextColor={colours.secondary}
          readOnly={sending.busy}
          value={draft.text}
          onChangeText={draft.setText}
          className="max-h-56 min-h-44 p-3 text-field text-text web:leading-normal web:max-h-none web:outline-none web:[field-sizing:content]"
        />
        <View className="pb-3 pl-3">
          <AttachmentStrip
            images={draft.images}
            busy={draft.preparing}
            disabled={sending.busy}
            onRemove={draft.detach}
          />
        </View>
        <View className="flex-row flex-wrap items-center border-t border-border px-1">
          <AttachButtons draft={draft} disabled={sending.busy} />
          <Text variant="caption" ink="secondary" numeric className="grow px-1">
            {draft.images.length} / {draft.maxImages}
          </Text>
          <LengthCount draft={draft} />
        </View>
      </Panel>
      <Text variant="caption" ink="secondary">
        {t('new.hint')}
      </Text>
    </Screen>
  );
}
