import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { hasCode } from '@/src/domain/errors';
import type { Action } from '@/src/hooks/useAction';
import type { QueryStatus } from '@/src/hooks/useApi';
import { useToast } from '@/src/hooks/useToast';
import { MissingScreen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { StaffScreen } from './StaffScreen';

interface StaffFormProps {
  title: string;
  form: { submit: Action<[]>; formState: { isDirty: boolean; isSubmitSuccessful: boolean } };
  children: ReactNode;
}

/** A staff screen that is one form. It asks before unsaved changes are left, and goes back once saved. */
export function StaffForm({ title, form: { submit, formState }, children }: StaffFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const release = useLeaveGuard(formState.isDirty);

  const leave = useEffectEvent(() => {
    release();
    toast.success(t('saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (formState.isSubmitSuccessful) leave();
  }, [formState.isSubmitSuccessful]);

  const footer = (
    <Button icon="checkmark" label={t('save')} busy={submit.busy} onPress={submit.run} className="grow" />
  );
  return (
    <StaffScreen title={title} fullWidth={false} footer={footer}>
      {children}
    </StaffScreen>
  );
}

/** Stands in for a `StaffForm` until what it edits has arrived. */
export function PendingStaffForm({ title, query }: { title: string; query: QueryStatus }): ReactNode {
  if (hasCode(query.error, 'common.not_found', 'common.invalid')) return <MissingScreen />;
  return (
    <StaffScreen title={title} fullWidth={false}>
      {query.error ? <RetryBanner query={query} /> : <Loading />}
    </StaffScreen>
  );
}
