import type { ServerFeature } from '../feature';
import { importBooksCommand } from './import/command';
import { classicsRoutes } from './routes';
import { refoldBooks, shelveBooks } from './shelving';
import { startingBooks } from './startingBooks';

export const classics: ServerFeature = {
  routes: classicsRoutes,
  commands: { 'import-books': importBooksCommand },
  async prepare({ pool }) {
    await shelveBooks(pool, startingBooks());
    await refoldBooks(pool);
  },
};
