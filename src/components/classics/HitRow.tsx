import type { ReactNode } from 'react';
import type { Hit } from '@/src/contract/classics';
import { legible } from '@/src/domain/classics/rareForms';
import { useCitation } from '@/src/hooks/classics/useCitation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { bookFace } from './typeface';

const LEADING_STOPS = /^[\s，。、；：？！”’」』）》]+/;

interface HitRowProps {
  hit: Hit;
  onPress(): void;
  className: string;
}

export function HitRow({ hit, onPress, className }: HitRowProps): ReactNode {
  const place = useCitation().place(hit);
  return (
    <Touchable onPress={() => onPress()} className={`gap-1 border-border p-3 ${className}`}>
      <Text style={{ fontFamily: bookFace }}>
        {legible(hit.before.replace(LEADING_STOPS, ''))}
        <Text ink="primary" weight="bold" className="bg-tint">
          {legible(hit.match)}
        </Text>
        {legible(hit.after)}
      </Text>
      {!!place && (
        <Text variant="caption" ink="secondary">
          {place}
        </Text>
      )}
    </Touchable>
  );
}
