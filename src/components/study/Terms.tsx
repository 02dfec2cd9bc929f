import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TermId } from '@/src/services/study/report';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function Terms({ terms }: { terms: TermId[] }): ReactNode {
  const { t } = useTranslation('study');
  return terms.map((term) => (
    <Panel key={term} tabIndex={0} className="gap-1 p-3">
      <Text role="heading" weight="semibold" ink="primary">
        {t(`terms.${term}.name`)}
      </Text>
      <Text variant="small" selectable>
        {t(`terms.${term}.about`)}
      </Text>
    </Panel>
  ));
}
