import { useMemo } from 'react';
import type { Row } from '@/src/contract/rows';
import { recentProjects } from '@/src/domain/projects/contents';
import { searchProjects } from '@/src/domain/projects/names';
import { useRows } from '../useRows';

/** The projects that a search finds, the last worked in first. */
export function useProjects(query = ''): Row<'project'>[] {
  const rows = useRows();
  const recent = useMemo(() => recentProjects(rows), [rows]);
  return useMemo(() => searchProjects(rows, recent, query), [rows, recent, query]);
}
