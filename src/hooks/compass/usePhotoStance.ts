import { useState } from 'react';
import type { Stance } from '@/src/contract/compass';
import { useRows } from '../useRows';

/** People photograph a front from outside, so the stance is not guessed: it is asked, or is that of the building's last photo. */
export function usePhotoStance(buildingId = ''): [Stance | undefined, (stance: Stance) => void] {
  const [answers, setAnswers] = useState<Record<string, Stance>>({});
  const photos = useRows()
    .list('reading', buildingId)
    .filter(({ image }) => image);
  return [
    answers[buildingId] ?? photos.at(-1)?.facing.stance,
    (stance) => setAnswers({ ...answers, [buildingId]: stance }),
  ];
}
