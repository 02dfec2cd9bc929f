import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useDraft, type Draft, type DraftSpec } from '@/src/hooks/community/useDraft';
import { useSending } from '@/src/hooks/community/useSending';
import { useIsWide, useTheme } from '@/src/hooks/useTheme';
import { AttachmentStrip } from '../images/AttachmentStrip';
import { IconButton } from '../ui/Button';
import { AttachButtons, LengthCount, SendFailure } from './DraftParts';

/** The count shows once this share of the limit is used. */
const COUNTED_FROM = 0.9;
/** The key code of any key that an input method takes, such as the Enter that ends a pinyin word. */
const TAKEN_BY_INPUT_METHOD = 229;

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== TAKEN_BY_INPUT_METHOD;
}

interface ComposerProps {
  spec: DraftSpec;
  label: string;
  /** The draft is kept if this rejects. */
  onSend(draft: Draft): Promise<unknown>;
}

/** The panel for writing, docked under comments and conversations. In a desktop browser, Enter sends. */
export function Composer({ spec, label, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation('community');
  const { colours } = useTheme();
  const atDesk = useIsWide() && Platform.OS === 'web';
  const draft = useDraft(spec);
  const sending = useSending(draft, onSend);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isPlainEnter(event)) return;
    event.preventDefault();
    sending.run();
  }

  return (
    <View className="gap-2 p-2">
      <SendFailure sending={sending} />
      <View className="rounded-xl border border-primary bg-surface p-1 shadow-md shadow-primary/20">
        <View className="px-2">
          <AttachmentStrip images={draft.images} busy={draft.preparing} onRemove={draft.detach} />
        </View>
        {draft.length >= spec.maxLength * COUNTED_FROM && <LengthCount draft={draft} />}
        <View className="flex-row flex-wrap items-end">
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colours.secondary}
            value={draft.text}
            onChangeText={(text) => sending.busy || draft.setText(text)}
            onKeyPress={atDesk ? sendOnEnter : undefined}
            className={`max-h-40 min-h-11 min-w-0 p-2.5 text-field text-text web:leading-normal web:outline-none web:[field-sizing:content] ${spec.maxImages > 0 ? 'w-full' : 'flex-1'}`}
          />
          {spec.maxImages > 0 && <AttachButtons draft={draft} disabled={sending.busy} />}
          <View className="ml-auto h-11 w-11 justify-center">
            {sending.busy ? (
              <ActivityIndicator aria-label={t('draft.sending')} color={colours.primary} />
            ) : (
              <IconButton
                icon="send"
                label={t('draft.send')}
                disabled={!draft.sendable}
                onPress={sending.run}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
