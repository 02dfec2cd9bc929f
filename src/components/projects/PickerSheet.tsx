import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { useProjects } from '@/src/hooks/projects/useProjects';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { NoMatch } from './NoMatch';

export interface PickerProps {
  title?: string;
  /** The id to mark as chosen. */
  value?: string;
  /** `onClose` follows it. */
  onPick(id: string): void;
  onClose(): void;
}

interface PickerSheetProps {
  title: string;
  rowCount: number;
  drawProject(project: Row<'project'>, query: string): ReactElement;
  onNewProject(): void;
  onClose(): void;
}

const ROWS_WITHOUT_SEARCH = 6;

/** Lists projects, the last worked in first. A long list gets a search bar and the sheet's full height. */
export function PickerSheet({
  title,
  rowCount,
  drawProject,
  onNewProject,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const [query, setQuery] = useState('');
  const projects = useProjects(query);
  const long = rowCount > ROWS_WITHOUT_SEARCH;
  const footer = (
    <Button variant="secondary" icon="add" label={t('project.new')} onPress={onNewProject} className="grow" />
  );

  return (
    <Sheet title={title} fixed={long} footer={footer} onClose={onClose}>
      {long ? (
        <>
          <SearchBar label={t('search')} value={query} onChange={setQuery} className="mx-4 mb-2" />
          <List
            data={projects}
            renderItem={({ item }) => drawProject(item, query)}
            ListEmptyComponent={NoMatch}
          />
        </>
      ) : (
        projects.map((project) => <Fragment key={project.id}>{drawProject(project, query)}</Fragment>)
      )}
    </Sheet>
  );
}
