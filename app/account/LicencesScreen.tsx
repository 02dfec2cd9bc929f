import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licences from '@/assets/licences.json';
import { List } from '@/src/components/ui/List';
import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import type { Licences } from '@/src/domain/account/licences';
import { Screen } from '../navigation/Screen';

const { works, paragraphs }: Licences = licences;

/** What people meet in the app, with the work that brings it. */
const credits = [
  ['serif', 'text', 'Noto Serif CJK'],
  ['icons', 'shapes', '@expo/vector-icons'],
  ['model', 'magnet', 'magvar'],
  ['books', 'book', '@freizl/yijing'],
] as const;

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('account');
  const [openName, open] = useState<string>();
  const work = works.find(({ name }) => name === openName);

  const header = (
    <View className="gap-2 pb-2">
      <Section title={t('licences.sources')}>
        {credits.map(([credit, icon, name]) => (
          <ListRow
            key={credit}
            icon={icon}
            title={t(`licences.${credit}`)}
            detail={t(`licences.${credit}_text`)}
            onPress={() => open(name)}
          />
        ))}
      </Section>
      <Section title={t('licences.software')} />
    </View>
  );

  return (
    <Screen title={t('licences.title')} fixed>
      <List
        data={works}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ListRow title={item.name} detail={item.licence} onPress={() => open(item.name)} />
        )}
      />
      {work && (
        <Sheet title={work.name} onClose={() => open(undefined)}>
          <View tabIndex={0} className="items-start gap-3">
            <Pill label={work.licence} />
            {work.text.length === 0 && <Text variant="small">{t('licences.no_text')}</Text>}
            {work.text.map((paragraph, at) => (
              <Text key={at} variant="small" selectable className="w-full">
                {paragraphs[paragraph]}
              </Text>
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
