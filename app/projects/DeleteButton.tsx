import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import { useAction } from '@/src/hooks/useAction';

interface DeleteButtonProps {
  kind: 'project' | 'building';
  row: { id: string; name: string };
  onLeave?(): void;
}

export function DeleteButton({ kind, row, onLeave }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation('projects');
  const deleteRow = useDeleteRow();
  const remove = useAction(() => deleteRow(kind, row.id, row.name, onLeave));
  return (
    <Button variant="danger" icon="trash" label={t(`${kind}.delete`)} onPress={remove.run} className="mt-4" />
  );
}
