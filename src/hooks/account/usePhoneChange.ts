import { useState } from 'react';
import type { Challenge, PhoneEntry, Proof, User } from '@/src/contract/auth';
import { hasCode, type CodedError } from '@/src/domain/errors';
import { useAccount } from '../useServices';

export interface PhoneChange {
  oldProved: boolean;
  /** Why the old number must be proved again. */
  lapse?: CodedError;
  sendToOld(): Promise<Challenge>;
  proveOld(proof: Proof): Promise<void>;
  sendToNew(entry: PhoneEntry): Promise<Challenge>;
  proveNew(proof: Proof): Promise<User>;
}

export function usePhoneChange(): PhoneChange {
  const { api, setUser } = useAccount();
  const [progress, setProgress] = useState<Pick<PhoneChange, 'oldProved' | 'lapse'>>({ oldProved: false });

  function restartIfLapsed(error: unknown): never {
    if (hasCode(error, 'account.old_phone_unproved')) setProgress({ oldProved: false, lapse: error });
    throw error;
  }

  return {
    ...progress,
    sendToOld: () => api.call('POST /me/codes', { body: { purpose: 'old_phone' } }),
    async proveOld(body) {
      await api.call('POST /me/phone-change', { body });
      setProgress({ oldProved: true });
    },
    sendToNew: (body) => api.call('POST /me/phone-change/codes', { body }).catch(restartIfLapsed),
    async proveNew(body) {
      const user = await api.call('PUT /me/phone', { body }).catch(restartIfLapsed);
      await setUser(user);
      return user;
    },
  };
}
