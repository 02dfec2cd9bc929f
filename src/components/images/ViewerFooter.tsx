import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { usePicture, useUpload } from '@/src/hooks/images/usePicture';
import { useErrorText } from '@/src/hooks/useWords';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ViewerAction {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface ViewerFooterProps {
  image: ImageRef;
  caption?: string;
  actions?: ViewerAction[];
}

/** What is said about the picture on show, and what can be done with it. */
export function ViewerFooter({ image, caption, actions = [] }: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error, retry } = usePicture(image, 'full');
  const upload = useUpload(image);
  const words = [caption, upload?.phase === 'refused' && errorText(upload.error)].filter(Boolean).join('\n');
  const offered: ViewerAction[] = error
    ? [{ icon: 'refresh', label: t('retry'), onPress: retry }, ...actions]
    : actions;

  return (
    <View className="w-full max-w-[560px] self-center">
      {!!words && (
        <ScrollView tabIndex={0} className="max-h-28" contentContainerClassName="px-4 pt-3">
          <Text ink="white" className="text-center">
            {words}
          </Text>
        </ScrollView>
      )}
      <View className="min-h-14 flex-row flex-wrap justify-center p-2">
        {offered.map(({ icon, label, onPress, disabled }) => (
          <Touchable
            key={label}
            disabled={disabled}
            onPress={() => onPress()}
            className="min-h-14 min-w-[3.5rem] flex-1 items-center gap-1 px-1 py-2"
          >
            <Icon name={icon} size={22} ink="white" />
            <Text variant="caption" ink="white" className="text-center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
