import { dequal } from 'dequal/lite';
import type { ZodType } from 'zod';
import type { Change } from '@/src/contract/sync';
import { CodedError } from '@/src/domain/errors';
import {
  applyChange,
  lineageOf,
  pick,
  type FieldValues,
  type FindRow,
  type Intent,
  type RowState,
} from '@/src/domain/sync/edits';
import { parentIdOf, withCompanions } from '@/src/domain/sync/kinds';
import { CHANGES_PER_EDIT } from '@/src/domain/sync/limits';
import type { Rows } from '@/src/domain/sync/rowIndex';
import type { Contract } from '../contract';

function checked(schema: ZodType<FieldValues>, fields: FieldValues): FieldValues {
  const result = schema.safeParse(fields);
  if (!result.success) throw new CodedError('common.invalid', {}, { cause: result.error });
  return result.data;
}

/** Of an update, only the fields that differ are kept. */
function changeFor(intent: Intent, current: RowState | undefined, { rowSchemas }: Contract): Change | null {
  const { kind, id } = intent;
  if (intent.op === 'create') return { ...intent, fields: checked(rowSchemas[kind], intent.fields) };
  if (current?.kind !== kind) throw new CodedError('common.not_found');
  if (intent.op !== 'update') return intent;

  const fields = checked(rowSchemas[kind], { ...current.fields, ...intent.fields });
  const edited = Object.keys(intent.fields).filter((name) => !dequal(fields[name], current.fields[name]));
  const changed = withCompanions(kind, edited);
  if (changed.length === 0) return null;
  return { op: 'update', kind, id, fields: pick(fields, changed), before: pick(current.fields, changed) };
}

/**
 * Checks intents by the server's own schemas. Work saved under something that was deleted meanwhile
 * restores it, so that the work is in sight at once.
 */
export function changesFor(intents: Intent[], rows: Rows, contract: Contract, at: string): Change[] {
  const changes: Change[] = [];
  const drafts = new Map<string, RowState | undefined>();
  const find: FindRow = (id) => drafts.get(id) ?? rows.stateOf(id);

  function add(change: Change | null): void {
    if (!change) return;
    changes.push(change);
    drafts.set(change.id, applyChange(find(change.id), change, at));
  }

  for (const intent of intents) add(changeFor(intent, find(intent.id), contract));
  const deletedHere = new Set(intents.filter(({ op }) => op === 'delete').map(({ id }) => id));

  for (const change of changes.filter(({ op }) => op !== 'delete')) {
    const lineage = lineageOf(find(change.id), find);
    const namesParent = 'fields' in change && parentIdOf(change.kind, change.fields) !== null;
    if (namesParent && lineage.length === 1) throw new CodedError('common.not_found');
    for (const { kind, id, deletedAt } of lineage) {
      if (deletedAt !== null && !deletedHere.has(id)) add({ op: 'restore', kind, id });
    }
  }
  if (changes.length > CHANGES_PER_EDIT) throw new CodedError('sync.too_large');
  return changes;
}
