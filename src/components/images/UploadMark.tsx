import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { useUpload } from '@/src/hooks/images/usePicture';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/Progress';

/** Lies over a picture that has not reached the server. */
export function UploadMark({ image }: { image: ImageRef }): ReactNode {
  const { t } = useTranslation('images');
  const upload = useUpload(image);
  if (!upload) return null;
  const label = t(`upload.${upload.phase}`);
  if (upload.phase === 'sending') {
    return (
      <View className="absolute bottom-1 left-1 right-1 rounded-full bg-surface p-0.5">
        <ProgressBar label={label} fraction={upload.fraction} />
      </View>
    );
  }
  const refused = upload.phase === 'refused';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`absolute bottom-1 left-1 h-6 w-6 items-center justify-center rounded-full ${refused ? 'bg-danger' : 'bg-black/60'}`}
    >
      <Icon
        name={refused ? 'alert' : 'cloud-upload-outline'}
        size={14}
        ink={refused ? 'onPrimary' : 'white'}
      />
    </View>
  );
}
