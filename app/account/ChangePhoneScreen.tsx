import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnNumberProof } from '@/src/components/account/OwnNumberProof';
import { Step } from '@/src/components/account/Step';
import { NumberProof } from '@/src/components/auth/NumberProof';
import { Notice } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';
import { phoneText } from '@/src/domain/account/phones';
import { usePhoneChange } from '@/src/hooks/account/usePhoneChange';
import { useUser } from '@/src/hooks/auth/useUser';
import { useToast } from '@/src/hooks/useToast';
import { useErrorText } from '@/src/hooks/useWords';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

export function ChangePhoneScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const toast = useToast();
  const errorText = useErrorText();
  const { phone } = useUser();
  const change = usePhoneChange();
  const release = useLeaveGuard(change.oldProved);

  return (
    <Screen title={t('phone.title')}>
      {change.lapse && <Notice tone="warning" text={errorText(change.lapse)} />}
      <Step number={1} title={t('phone.old')} state={change.oldProved ? 'done' : 'current'}>
        <OwnNumberProof
          phone={phone}
          submitLabel={t('phone.continue')}
          onSend={change.sendToOld}
          onProof={change.proveOld}
        />
      </Step>
      <Step number={2} title={t('phone.new')} state={change.oldProved ? 'current' : 'later'}>
        <NumberProof
          hint={t('phone.new_hint')}
          submitLabel={t('phone.change')}
          onSend={change.sendToNew}
          onProof={async (proof) => {
            const user = await change.proveNew(proof);
            toast.success(t('phone.changed'), phoneText(user.phone));
            release();
            navigation.goBack();
          }}
        />
      </Step>
      <Text variant="small" ink="secondary" className="px-1 pt-1">
        {t('phone.effects')}
      </Text>
    </Screen>
  );
}
