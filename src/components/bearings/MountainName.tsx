import { memo, type ReactNode } from 'react';
import type { Mountain } from '@/src/domain/bearings/mountains';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Serif } from './Serif';

/** A mountain inside a `Text`, with its character in the dial's typeface. */
export const MountainName = memo(function MountainName({ mountain }: { mountain: Mountain }): ReactNode {
  const text = useBearingText();
  return (
    <>
      <Serif>{mountain.name}</Serif>
      {text.mountain(mountain).replace(mountain.name, '')}
    </>
  );
});
