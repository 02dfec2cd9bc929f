import type { Session } from '../auth/session';
import type { Account } from '../features';
import { profilesSlot } from '../rtk/slots';

/** Signs out and leaves nothing of the account on this device. */
export async function removeFromDevice(session: Session, account: Account): Promise<void> {
  try {
    // The keychain cannot be listed, so passwords go while the profiles that name them are still here.
    for (const profile of account.saved.get(profilesSlot)) await account.rtk.profiles.remove(profile);
  } finally {
    await session.erase(account);
  }
}
