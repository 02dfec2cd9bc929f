import { randomUUID } from 'node:crypto';
import { lineageOf } from '@/src/domain/sync/edits';
import { aBuilding, aProject } from '@/test/support/rows';
import { aRecord } from '@/test/support/survey';

const textFields = { project: ['name', 'address'], building: ['name', 'notes'], record: ['name'] };
const valuesIn = (content) => JSON.stringify(content).match(/value-\d+/g) ?? [];

/**
 * A user who never types the same value twice. A value is owed to them from when it is saved until they
 * overwrite it, delete it or dismiss its note, on a device that shows it.
 */
export function createSurveyor({ among }) {
  const owed = new Set();
  const made = [];
  let typed = 0;
  const fresh = () => `value-${++typed}`;

  const known = (rows) => made.flatMap((id) => rows.stateOf(id) ?? []);
  const inSight = (rows) => known(rows).filter(({ kind, id }) => rows.get(kind, id));
  const anyOf = (rows, wanted) => among(inSight(rows).filter(({ kind }) => kind === wanted));

  function create(rows) {
    const [project, building] = [anyOf(rows, 'project'), anyOf(rows, 'building')];
    const name = fresh();
    const record = building && ['record', aRecord({ buildingId: building.id, name, points: [] })];
    const hall = project && ['building', aBuilding({ projectId: project.id, name })];
    const [kind, fields] = among(
      [['project', aProject({ name })], hall, hall, record, record].filter(Boolean),
    );
    made.push(randomUUID());
    return { intent: { op: 'create', kind, id: made.at(-1), fields } };
  }

  function retype(rows) {
    const row = among(inSight(rows));
    if (!row) return undefined;
    const name = among(textFields[row.kind]);
    const intent = { op: 'update', kind: row.kind, id: row.id, fields: { [name]: fresh() } };
    return { intent, givenUp: row.fields[name] };
  }

  function move(rows) {
    const [record, building] = [anyOf(rows, 'record'), anyOf(rows, 'building')];
    if (!record) return undefined;
    return { intent: { op: 'update', kind: 'record', id: record.id, fields: { buildingId: building.id } } };
  }

  function remove(rows) {
    const row = among(inSight(rows));
    const givenUp = inSight(rows).filter((each) => lineageOf(each, rows.stateOf).includes(row));
    return row && { intent: { op: 'delete', kind: row.kind, id: row.id }, givenUp };
  }

  function restore(rows) {
    const row = among(known(rows).filter(({ deletedAt }) => deletedAt));
    return row && { intent: { op: 'restore', kind: row.kind, id: row.id } };
  }

  function dismiss(rows) {
    const notes = rows.list('conflict');
    const value = among(valuesIn(notes).sort());
    const note = notes.find((each) => valuesIn(each).includes(value));
    return note && { intent: { op: 'delete', kind: 'conflict', id: note.id }, givenUp: note };
  }

  return {
    async work({ rows, save }) {
      const act = among([
        create,
        create,
        create,
        retype,
        retype,
        retype,
        retype,
        move,
        remove,
        restore,
        dismiss,
      ]);
      const { intent, givenUp = null } = act(rows) ?? create(rows);
      await save(intent);
      for (const value of valuesIn(givenUp)) owed.delete(value);
      for (const value of valuesIn(intent)) owed.add(value);
    },
    missingFrom({ rows }) {
      const held = new Set(valuesIn([inSight(rows), rows.list('conflict')]));
      return [...owed].filter((value) => !held.has(value));
    },
    contentOf: ({ rows }) => ({ rows: known(rows), notes: rows.list('conflict') }),
  };
}
