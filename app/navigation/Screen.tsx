import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderStrip, PageTitle } from '@/src/components/navigation/Headers';
import { ScreenFrame, type ScreenLayout } from '@/src/components/navigation/ScreenFrame';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/Icon';
import { HeaderChip } from '../rtk/HeaderChip';
import { useAppNavigation } from './useAppNavigation';

interface Props extends ScreenLayout {
  title: string;
  /** Given by tab pages, which have an icon in place of the way back. */
  tabIcon?: IconName;
  /** At most one or two icon buttons, left of the RTK chip. */
  actions?: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({ title, tabIcon, actions, ...layout }: Props): ReactNode {
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const right = (
    <>
      {actions}
      <HeaderChip />
    </>
  );
  const header = tabIcon ? (
    <PageTitle title={title} icon={tabIcon}>
      {right}
    </PageTitle>
  ) : (
    <HeaderStrip title={title} onBack={navigation.goBack}>
      {right}
    </HeaderStrip>
  );
  return <ScreenFrame {...layout} header={header} aboveTabBar={!!tabIcon} />;
}

/** For an address that leads nowhere, or to something deleted. */
export function MissingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A screen that slides away after deleting its own row has nothing to explain.
  if (!useIsFocused()) return null;
  return (
    <Screen title={t('app_name')}>
      <EmptyState icon="help-circle" title={t('missing.title')} hint={t('missing.hint')}>
        <Button
          icon="home"
          label={t('go_home')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </Screen>
  );
}
