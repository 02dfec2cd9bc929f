import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SplitView } from '@/src/components/ui/SplitView';
import { useIsWide } from '@/src/hooks/useTheme';
import type { ScreenProps } from '../../navigation/params';
import { StaffScreen } from '../../staff/StaffScreen';
import { ThreadDesk } from './ThreadDesk';
import { ThreadList } from './ThreadList';

export function ConsoleScreen({ route, navigation }: ScreenProps<'StaffSupport'>): ReactNode {
  const { t } = useTranslation('support');
  const wide = useIsWide();
  const openId = route.params?.userId;
  const open = (userId: string): void =>
    wide ? navigation.setParams({ userId }) : navigation.push('StaffSupport', { userId });
  const close = (): void => (wide ? navigation.setParams({ userId: undefined }) : navigation.goBack());

  const list = <ThreadList selectedId={openId} onOpen={open} />;
  const desk = openId ? <ThreadDesk key={openId} userId={openId} onDone={close} /> : null;
  const invitation = (
    <EmptyState icon="chatbubbles" title={t('console.choose')} hint={t('console.choose_hint')} />
  );

  return (
    <StaffScreen title={t('console.title')} fixed>
      {wide ? <SplitView list={list} detail={desk ?? invitation} /> : (desk ?? list)}
    </StaffScreen>
  );
}
