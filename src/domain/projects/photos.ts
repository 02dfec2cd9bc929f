import type { Row } from '@/src/contract/rows';
import type { Intent } from '../sync/edits';

export const PHOTOS_PER_PICK = 20;

type Sortable = Pick<Row<'photo'>, 'id' | 'sortKey'>;

/** A photo's number in the gallery is its place in this list, so removing one leaves no gap. */
export function inGalleryOrder<Photo extends Sortable>(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((a, b) => a.sortKey - b.sortKey || (a.id < b.id ? -1 : 1));
}

export function nextSortKey(photos: readonly Sortable[]): number {
  return photos.reduce((highest, { sortKey }) => Math.max(highest, Math.floor(sortKey)), 0) + 1;
}

/** Moves one photo of a gallery to an index. Only that photo changes, unless its new neighbours leave no room. */
export function movePhoto(gallery: readonly Sortable[], id: string, to: number): Intent[] {
  const others = gallery.filter((photo) => photo.id !== id);
  const above = others[to]?.sortKey ?? nextSortKey(others) + 1;
  const below = others[to - 1]?.sortKey ?? above - 2;
  const between = (below + above) / 2;
  const keyed = (photoId: string, sortKey: number): Intent => ({
    op: 'update',
    kind: 'photo',
    id: photoId,
    fields: { sortKey },
  });
  if (below < between && between < above) return [keyed(id, between)];

  const ids = others.map((photo) => photo.id);
  ids.splice(to, 0, id);
  return ids.map((photoId, at) => keyed(photoId, at + 1));
}
