import { rowKinds } from '@/src/domain/sync/kinds';
import type { ServerFeature } from '../feature';
import { eraseExpired } from './erase';
import { dropCounter, editsOf } from './journal';
import { syncRoutes } from './routes';
import { findAllRows, findImagesInUse } from './rows';

export const sync: ServerFeature = {
  routes: syncRoutes,
  tidy: ({ pool }) => eraseExpired(pool),
  imagesInUse: findImagesInUse,
  forget: dropCounter,
  async dataOf(db, userId) {
    const rows = await findAllRows(db, userId);
    const ofKind = (wanted: string): object[] =>
      rows.flatMap(({ kind, fields, ...row }) => (kind === wanted ? [{ ...fields, ...row }] : []));
    return {
      ...Object.fromEntries(rowKinds.map((kind) => [`${kind}s`, ofKind(kind)])),
      edits: await editsOf(db, userId),
    };
  },
};
