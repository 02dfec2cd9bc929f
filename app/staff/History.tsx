import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { Panel } from '@/src/components/ui/Panel';
import { Section } from '@/src/components/ui/Section';
import { formatMinute } from '@/src/domain/text/dates';
import { useActionText } from '@/src/hooks/staff/useActionText';
import { usePagedQuery } from '@/src/hooks/useApi';

/** The staff's latest actions on one thing. */
export function History({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation('staff');
  const actionText = useActionText();
  const { items } = usePagedQuery('GET /staff/actions', { query: { subjectId } });
  if (items.length === 0) return null;

  return (
    <Section title={t('log.title')}>
      <Panel role="list" aria-label={t('log.title')} className="gap-3 p-4">
        {items.map((entry) => (
          <View key={entry.id} role="listitem">
            <TwoLines
              main={[actionText(entry), entry.detail].filter(Boolean).join(' · ')}
              detail={`${entry.staffName} · ${formatMinute(entry.at)}`}
            />
          </View>
        ))}
      </Panel>
    </Section>
  );
}
