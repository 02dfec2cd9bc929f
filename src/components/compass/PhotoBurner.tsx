import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Mark } from '@/src/domain/compass/drawing';
import { LONGEST_SIDE } from '@/src/domain/images/limits';
import type { Size } from '@/src/domain/images/sizes';
import { uprightCopy } from '@/src/services/images/encode';
import { BURNED_QUALITY, type PhotoBurnerProps } from './burner';
import { Drawing } from './Drawing';

interface Job extends Size {
  uri: string;
  foot: number;
  marks: Mark[];
  onLoad(): void;
  onError(): void;
}

/** A phone has no canvas, so the photo and its marks are mounted, unseen and at full size, and captured. */
export function PhotoBurner({ ref }: PhotoBurnerProps): ReactNode {
  const stage = useRef<View>(null);
  const [job, setJob] = useState<Job | null>(null);

  useImperativeHandle(ref, () => ({
    async burn(photo, stamp, { use = 'photo', foot = 0 } = {}) {
      const { uri, width, height } = await uprightCopy(photo, LONGEST_SIDE[use]);
      try {
        await new Promise<void>((onLoad, onError) =>
          setJob({ uri, width, height, foot, marks: stamp({ width, height }), onLoad, onError }),
        );
        await new Promise(requestAnimationFrame);
        // Without `useRenderInContext`, iOS can capture so large a view as blank.
        const path = await captureRef(stage, {
          format: 'jpg',
          quality: BURNED_QUALITY,
          useRenderInContext: true,
        });
        return path.startsWith('/') ? `file://${path}` : path;
      } finally {
        setJob(null);
      }
    },
  }));

  if (!job) return null;
  const { uri, width, height, foot, marks, onLoad, onError } = job;
  const fullHeight = Math.round(height * (1 + foot));
  const points = (pixels: number): number => pixels / PixelRatio.get();
  return (
    <View aria-hidden pointerEvents="none" className="absolute opacity-0">
      <View
        ref={stage}
        collapsable={false}
        style={{ width: points(width), height: points(fullHeight), backgroundColor: 'white' }}
      >
        <Image
          testID="unburned-photo"
          source={{ uri }}
          resizeMethod="none"
          fadeDuration={0}
          onLoad={onLoad}
          onError={onError}
          style={{ position: 'absolute', width: points(width), height: points(height) }}
        />
        <Drawing marks={marks} viewBox={`0 0 ${width} ${fullHeight}`} />
      </View>
    </View>
  );
}
