import { useState } from 'react';
import { useAction } from '../useAction';
import type { ShelfBook } from './useCatalogue';
import { useFindHits, type FollowedHit } from './useHits';

export interface HitTrail {
  hit: FollowedHit | undefined;
  follow(hit?: FollowedHit): void;
  /** Past the last hit it goes round to the first. */
  step(by: number): void;
}

export function useHitTrail(
  book: ShelfBook,
  first: FollowedHit | undefined,
  onArrive: (hit: FollowedHit) => void,
): HitTrail {
  const [hit, setHit] = useState(first);
  const find = useFindHits(book);

  function follow(next?: FollowedHit): void {
    setHit(next);
    if (next) onArrive(next);
  }

  const step = useAction(async (by: number) => {
    if (!hit) return;
    const [next] = await find({
      phrase: hit.phrase,
      skip: (hit.ordinal + by + hit.count) % hit.count,
      take: 1,
    });
    follow(next);
  });

  return { hit, follow, step: step.run };
}
