import { useTranslation } from 'react-i18next';
import type { Fields, Row } from '@/src/contract/rows';
import { nextName } from '@/src/domain/projects/names';
import type { Intent } from '@/src/domain/sync/edits';
import { useContractForm, type ContractForm } from '../useContractForm';
import { useAccount } from '../useServices';
import { useRememberPlace } from './useChosen';

type Form<Values extends object> = ContractForm<Values, Values>;
type OnSaved = (id: string) => void;

type ProjectValues = Pick<Fields<'project'>, 'name' | 'address'>;
type NewBuildingValues = Pick<Fields<'building'>, 'name' | 'kind'> & { projectName: string };
type BuildingValues = Pick<Fields<'building'>, 'name' | 'kind' | 'completedOn' | 'notes'>;

/** Saving only what was typed keeps whatever another device changed while the form was open. */
function edited<Values extends object>(values: Values, dirtyFields: object): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => name in dirtyFields),
  ) as Partial<Values>;
}

function useNewProjectName(): string {
  const { t } = useTranslation('projects');
  return nextName(useAccount().store.rows.list('project'), (number) => t('project.numbered', { number }));
}

/** Edits a project, or makes one. */
export function useProjectForm(project: Row<'project'> | undefined, onSaved: OnSaved): Form<ProjectValues> {
  const { store } = useAccount();
  const remember = useRememberPlace();
  const newName = useNewProjectName();
  const form: Form<ProjectValues> = useContractForm({
    schema: ({ projectSchema }) => projectSchema.pick({ name: true, address: true }),
    initial: { name: project?.name ?? newName, address: project?.address ?? '' },
    async onValid(values) {
      if (project) {
        await store.update('project', project.id, edited(values, dirtyFields));
        return onSaved(project.id);
      }
      const id = await store.create('project', { ...values, origin: null });
      remember(id);
      onSaved(id);
    },
  });
  const { dirtyFields } = form.formState;
  return form;
}

/** Makes a building and, when no project is given, its project in the same edit. */
export function useNewBuildingForm(
  project: Row<'project'> | undefined,
  onSaved: OnSaved,
): Form<NewBuildingValues> {
  const { t } = useTranslation('projects');
  const { store, newId } = useAccount();
  const remember = useRememberPlace();
  const projectName = useNewProjectName();
  const siblings = project ? store.rows.list('building', project.id) : [];

  return useContractForm({
    schema: ({ buildingSchema, nameSchema }) =>
      buildingSchema.pick({ name: true, kind: true }).extend({ projectName: nameSchema }),
    initial: {
      projectName,
      name: nextName(siblings, (number) => t('building.numbered', { number })),
      kind: 'yang',
    },
    async onValid({ projectName: name, ...building }) {
      const [projectId, id] = [project?.id ?? newId(), newId()];
      const parent: Intent[] = project
        ? []
        : [{ op: 'create', kind: 'project', id: projectId, fields: { name, address: '', origin: null } }];
      const fields = { ...building, projectId, facing: null, notes: '', completedOn: null, pin: null };
      await store.save(...parent, { op: 'create', kind: 'building', id, fields });
      remember(id);
      onSaved(id);
    },
  });
}

export function useBuildingForm(building: Row<'building'>, onSaved: () => void): Form<BuildingValues> {
  const { store } = useAccount();
  const { id, name, kind, completedOn, notes } = building;
  const form: Form<BuildingValues> = useContractForm({
    schema: ({ buildingSchema }) =>
      buildingSchema.pick({ name: true, kind: true, completedOn: true, notes: true }),
    initial: { name, kind, completedOn, notes },
    onValid: (values) => store.update('building', id, edited(values, dirtyFields)).then(onSaved),
  });
  const { dirtyFields } = form.formState;
  return form;
}
