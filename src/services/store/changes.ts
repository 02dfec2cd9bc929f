import type { ZodObject } from 'zod';
import { CodedError } from '@/src/domain/errors';
import type { Change, FieldValues, Intent } from '@/src/domain/sync/edits';
import { parentIdOf } from '@/src/domain/sync/kinds';
import type { Rows } from '@/src/domain/sync/rowIndex';
import type { Contract } from '../contract';

function checked(schema: ZodObject, fields: FieldValues): FieldValues {
  const result = schema.safeParse(fields);
  if (!result.success) throw new CodedError('common.invalid', {}, { cause: result.error });
  return result.data;
}

const pick = (fields: FieldValues, names: string[]): FieldValues =>
  Object.fromEntries(names.map((name) => [name, fields[name]]));

/** Checks intents by the server's own schemas, and keeps of an update only the fields that differ. */
export function changesFor(intents: Intent[], rows: Rows, { rowSchemas }: Contract): Change[] {
  const isKnown = (id: string): boolean =>
    rows.stateOf(id) !== undefined || intents.some((intent) => intent.id === id);

  return intents.flatMap((intent): Change[] => {
    const { kind, id } = intent;
    const parentId = 'fields' in intent ? parentIdOf(kind, intent.fields) : null;
    if (parentId !== null && !isKnown(parentId)) throw new CodedError('common.not_found');
    if (intent.op === 'create')
      return [{ op: 'create', kind, id, fields: checked(rowSchemas[kind], intent.fields) }];

    const current = rows.stateOf(id);
    if (current?.kind !== kind) throw new CodedError('common.not_found');
    if (intent.op !== 'update') return [intent];

    const fields = checked(rowSchemas[kind], { ...current.fields, ...intent.fields });
    const changed = Object.keys(intent.fields).filter(
      (name) => JSON.stringify(fields[name]) !== JSON.stringify(current.fields[name]),
    );
    if (changed.length === 0) return [];
    return [{ op: 'update', kind, id, fields: pick(fields, changed), before: pick(current.fields, changed) }];
  });
}
