import { useTranslation } from 'react-i18next';
import type { ProfileEdit } from '@/src/contract/account';
import type { ImageRef } from '@/src/contract/images';
import { useAction, type Action } from '../useAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export interface ProfileEdits {
  rename(nickname: string): Promise<void>;
  setAvatar: Action<[ImageRef | null]>;
}

export function useProfile(): ProfileEdits {
  const { t } = useTranslation();
  const { api, images, queries, setUser } = useAccount();
  const toast = useToast();

  async function save(body: ProfileEdit): Promise<void> {
    await setUser(await api.call('PATCH /me', { body }));
    // Whatever is already loaded may show the old name or picture.
    void queries.invalidateQueries();
    toast.success(t('saved'));
  }

  const setAvatar = useAction(async (avatar: ImageRef | null) => {
    const picked = avatar ? [avatar] : [];
    try {
      await images.upload(picked);
      await save({ avatar });
    } finally {
      await images.discard(picked);
    }
  });

  return { rename: (nickname) => save({ nickname }), setAvatar };
}
