import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectRow } from '@/src/components/projects/ProjectRow';
import { Section } from '@/src/components/ui/Section';
import { useProjects } from '@/src/hooks/projects/useProjects';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Home's way back into the project that was last worked in. */
export function Continue(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const [project] = useProjects();
  if (!project) return null;
  return (
    <Section title={t('continue')}>
      <ProjectRow
        project={project}
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      />
    </Section>
  );
}
