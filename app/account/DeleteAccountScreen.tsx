import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnNumberProof } from '@/src/components/account/OwnNumberProof';
import { Points } from '@/src/components/account/Points';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { useDeletion } from '@/src/hooks/account/useLeaving';
import { useUser } from '@/src/hooks/auth/useUser';
import { Screen } from '../navigation/Screen';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { phone } = useUser();
  const deletion = useDeletion();

  return (
    <Screen title={t('delete.action')}>
      <Notice tone="danger" title={t('delete.final')} text={t('delete.download_first')} />
      <Points
        points={[
          { icon: 'folder-outline', text: t('delete.work') },
          { icon: 'diamond-outline', text: t('delete.membership') },
          { icon: 'cube-outline', text: t('delete.orders') },
          { icon: 'phone-portrait-outline', text: t('delete.devices') },
        ]}
      />
      <Section title={t('delete.prove')}>
        <OwnNumberProof
          destructive
          phone={phone}
          submitLabel={t('delete.confirm')}
          onSend={deletion.sendCode}
          onProof={deletion.confirm}
        />
      </Section>
    </Screen>
  );
}
