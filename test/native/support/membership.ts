import { act } from '@testing-library/react-native';
import { entitlementsSlot } from '@/src/services/membership/standing';

/** As if the server had last said so. `account` is from `renderApp`. */
export const makeMember = (account, tier = 'svip', expiresAt = '2999-12-31') =>
  act(() => account.saved.set(entitlementsSlot, [{ tier, expiresAt }]));
