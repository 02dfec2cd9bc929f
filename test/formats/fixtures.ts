import { parentLinks, rowKinds } from '@/src/domain/sync/kinds';

/** One folder for each release. */
export const FIXTURES = 'test/fixtures/formats';

/** Every row that a device shows, by kind. */
export function shownBy({ rows }) {
  const shown = {};
  for (const kind of rowKinds) {
    const parents = shown[parentLinks[kind]?.kind] ?? [{}];
    shown[kind] = parents.flatMap(({ id }) => rows.list(kind, id));
  }
  return JSON.parse(JSON.stringify(shown));
}
