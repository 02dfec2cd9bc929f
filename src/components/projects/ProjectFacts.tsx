import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { formatMetres } from '@/src/domain/survey/units';
import { formatDay } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import { Facts, type Fact } from '../ui/Facts';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

export function ProjectFacts({ project: { origin, createdAt } }: { project: Row<'project'> }): ReactNode {
  const { t } = useTranslation('projects');
  const originFacts: Fact[] = origin
    ? [
        [t('origin.latitude'), `${formatNumber(origin.lat, 8)}°`],
        [t('origin.longitude'), `${formatNumber(origin.lon, 8)}°`],
        [t('origin.height'), formatMetres(origin.h, 3)],
      ]
    : [[t('origin.title'), t('origin.pending')]];
  return (
    <Section title={t('project.details')}>
      <Panel className="px-3 py-1">
        <Facts facts={[...originFacts, [t('project.created'), formatDay(createdAt)]]} />
      </Panel>
    </Section>
  );
}
