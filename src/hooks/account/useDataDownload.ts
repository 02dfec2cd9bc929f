import { useState } from 'react';
import { CodedError, notLoaded } from '@/src/domain/errors';
import { useAction, type Action } from '../useAction';
import { useAccount } from '../useServices';

export function useDataDownload(): { download: Action<[]>; fraction: number } {
  const account = useAccount();
  const [fraction, setFraction] = useState(0);
  const download = useAction(async () => {
    setFraction(0);
    const { shareArchive } = await import('@/src/services/account/archive').catch(notLoaded);
    const missing = await shareArchive(account, setFraction);
    if (missing > 0) throw new CodedError('account.pictures_missing', { missing });
  });
  return { download, fraction };
}
