import type { ImageSize } from '@/src/contract/images';
import type { AccountCore } from '../core';

const PICTURE = 'picture';

/** The query under which a screen holds the address of an image's file. */
export function pictureKey(id: string, size: ImageSize): string[] {
  return [PICTURE, id, size];
}

/** Without an id, all of them. */
export function reloadPictures({ queries }: AccountCore, id?: string): void {
  void queries.invalidateQueries({ queryKey: id ? [PICTURE, id] : [PICTURE] });
}
