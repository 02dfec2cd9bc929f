import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Bearing } from '@/src/contract/common';
import type { Orientation } from '@/src/domain/floorplan/alignment';
import { useLegend } from '@/src/hooks/floorplan/useLegend';
import { Text } from '../ui/Text';

export function Legend({ dial, facing }: { dial: Orientation; facing: Bearing | null }): ReactNode {
  const [north, facingLine] = useLegend()(dial, facing);
  return (
    <View aria-live="polite" className="border-t border-border px-3 py-1.5">
      <Text variant="small" weight="semibold" ink="primary" numeric>
        {north}
      </Text>
      {!!facingLine && (
        <Text variant="caption" ink="secondary" numeric>
          {facingLine}
        </Text>
      )}
    </View>
  );
}
