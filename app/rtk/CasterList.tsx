import { useAtomValue } from 'jotai';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CasterSheet } from '@/src/components/rtk/CasterSheet';
import { Trouble } from '@/src/components/rtk/Trouble';
import { IconButton } from '@/src/components/ui/Button';
import { AddRow, ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { Section } from '@/src/components/ui/Section';
import type { NtripProfile } from '@/src/contract/rtk';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useSaved } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { profilesSlot } from '@/src/services/rtk/slots';

export function CasterList(): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const { live, profiles, devices } = useAccount().rtk;
  const confirm = useConfirm();
  const [saved] = useSaved(profilesSlot);
  const chosen = useAtomValue(live.profile);
  const connection = useAtomValue(live.caster);
  const [editing, setEditing] = useState<(NtripProfile & { password: string }) | null>(null);
  const [adding, setAdding] = useState(false);

  const choose = useAction(profiles.choose);
  const edit = useAction(async (profile: NtripProfile) =>
    setEditing({ ...profile, password: (await profiles.passwordOf(profile)) ?? '' }),
  );
  const remove = useAction(async (profile: NtripProfile) => {
    const question = {
      title: t('casters.remove_title', { name: profile.mountpoint }),
      message: t('casters.remove_message'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common:remove'), destructive: true }))) return;
    await profiles.remove(profile);
    setEditing(null);
  });

  const progress = !('error' in connection) && (
    <Pill
      tone={connection.phase === 'open' ? 'success' : 'neutral'}
      label={t(`casters.${connection.phase}`)}
      className="mt-1 self-start"
    />
  );
  return (
    <Section title={t('casters.title')}>
      {saved.map((profile) => (
        <Fragment key={profile.id}>
          <ListRow
            icon="cloud-download"
            title={profile.mountpoint}
            detail={[`${profile.host}:${profile.port}`, profile.frame].filter(Boolean).join(' · ')}
            selected={profile === chosen}
            onPress={() => choose.run(profile.id)}
            actions={
              <IconButton
                icon="create-outline"
                label={t('edit', { name: profile.mountpoint })}
                onPress={() => edit.run(profile)}
              />
            }
          >
            {profile === chosen && progress}
          </ListRow>
          {profile === chosen && 'error' in connection && (
            <Trouble {...connection} onRetry={devices.reconnectCaster} />
          )}
        </Fragment>
      ))}
      <ListRow
        icon="radio"
        title={t('casters.own_link')}
        detail={t('casters.own_link_hint')}
        selected={!chosen}
        onPress={chosen ? () => choose.run(null) : undefined}
      >
        {!chosen && <Pill label={t('devices.in_use')} className="mt-1 self-start" />}
      </ListRow>
      <AddRow label={t('casters.add')} onPress={() => setAdding(true)} />
      {adding && <CasterSheet onSave={(form) => profiles.save(form)} onClose={() => setAdding(false)} />}
      {editing && (
        <CasterSheet
          initial={editing}
          onSave={(form) => profiles.save(form, editing.id)}
          onRemove={() => remove.run(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
