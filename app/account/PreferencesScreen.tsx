import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpacePanel } from '@/src/components/account/SpacePanel';
import { ThemeTiles } from '@/src/components/account/ThemeTiles';
import { NorthChoices } from '@/src/components/bearings/NorthChoices';
import { Choices } from '@/src/components/ui/Choices';
import { Field } from '@/src/components/ui/Field';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Section } from '@/src/components/ui/Section';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useSpace } from '@/src/hooks/account/useSpace';
import { useAction } from '@/src/hooks/useAction';
import { useSetting } from '@/src/hooks/useSaved';
import { useServices } from '@/src/hooks/useServices';
import { languageNames, languages } from '@/src/services/language/languages';
import {
  areaInMuSetting,
  languageSetting,
  northSetting,
  presetSetting,
  schemeSetting,
} from '@/src/services/settings';
import { Screen } from '../navigation/Screen';

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const chooseLanguage = useAction(useServices().chooseLanguage);
  const [language] = useSetting(languageSetting);
  const [preset, setPreset] = useSetting(presetSetting);
  const [scheme, setScheme] = useSetting(schemeSetting);
  const [north, setNorth] = useSetting(northSetting);
  const [inMu, setInMu] = useSetting(areaInMuSetting);
  const { space, clear } = useSpace();
  const system = { value: null, label: t('settings.system') };

  return (
    <Screen title={t('settings.title')}>
      <Section title={t('common:language')}>
        <Choices
          bare
          label={t('common:language')}
          value={language}
          onChange={chooseLanguage.run}
          options={[system, ...languages.map((value) => ({ value, label: languageNames[value] }))]}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <ThemeTiles value={preset} onChange={setPreset} />
        <Choices
          bare
          label={t('settings.scheme')}
          value={scheme}
          onChange={setScheme}
          options={[
            { ...system, icon: 'contrast' },
            { value: 'light', label: t('settings.light'), icon: 'sunny' },
            { value: 'dark', label: t('settings.dark'), icon: 'moon' },
          ]}
        />
      </Section>
      <Section title={t('settings.measuring')}>
        <Field label={t('settings.north')} hint={t('settings.north_hint')}>
          <NorthChoices value={north} onChange={setNorth} />
        </Field>
        <SwitchRow label={t('settings.mu')} detail={t('settings.mu_hint')} value={inMu} onChange={setInMu} />
      </Section>
      <Section title={t('space.title')}>
        {space.error ? <RetryBanner query={space} /> : <SpacePanel space={space.data} clear={clear} />}
      </Section>
    </Screen>
  );
}
