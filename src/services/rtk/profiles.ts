import type { CasterLogin, NtripForm, NtripProfile } from '@/src/contract/rtk';
import { CodedError } from '@/src/domain/errors';
import type { RankedMountpoint } from '@/src/domain/ntrip/sourceTable';
import type { CasterAdapters, RtkContext } from './context';
import { profileIdSlot, profilesSlot } from './slots';

export interface Profiles {
  /** Changes the profile with this id. Without one, it adds a profile and chooses it. */
  save(form: NtripForm, id?: string): Promise<void>;
  remove(profile: NtripProfile): Promise<void>;
  /** Null leaves corrections to the receiver's own link. */
  choose(id: string | null): Promise<void>;
  passwordOf(profile: NtripProfile): Promise<string | null>;
  /** The caster's source table, nearest to the receiver first. */
  mountpointsOf(login: CasterLogin, signal: AbortSignal): Promise<RankedMountpoint[]>;
}

/** The user's casters. */
export function createProfiles({ state, saved, live, casters, newId }: RtkContext): Profiles {
  function adapters(): CasterAdapters {
    if (!casters) throw new CodedError('rtk.needs_phone');
    return casters;
  }

  return {
    async save({ password, ...fields }, existingId) {
      const id = existingId ?? newId();
      const profile = { ...fields, id, secretRef: `ntrip.${id}` };
      await adapters().passwords.set(profile.secretRef, password);
      await saved.set(profilesSlot, (known) =>
        existingId ? known.map((each) => (each.id === id ? profile : each)) : [...known, profile],
      );
      if (!existingId) await saved.set(profileIdSlot, id);
    },
    async remove({ id, secretRef }) {
      await adapters().passwords.remove(secretRef);
      await saved.set(profilesSlot, (known) => known.filter((profile) => profile.id !== id));
    },
    choose: (id) => saved.set(profileIdSlot, id),
    passwordOf: async ({ secretRef }) => adapters().passwords.get(secretRef),
    async mountpointsOf(login, signal) {
      const { fetchSourceTable, nearestFirst } = await import('./protocols');
      const mountpoints = await fetchSourceTable(adapters().openSocket, login, signal);
      return nearestFirst(mountpoints, state.get(live.solution)?.place ?? null);
    },
  };
}
