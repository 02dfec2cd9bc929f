import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bearing } from '@/src/contract/common';
import { basicDial, DIAL_VIEW_BOX, dialMarks } from '@/src/domain/compass/dial';
import type { Observation } from '@/src/domain/compass/reading';
import { ImageViewer } from '../images/ImageViewer';
import { Picture } from '../images/Picture';
import { Touchable } from '../ui/Touchable';
import { Drawing } from './Drawing';

function StillDial({ facing }: { facing: Bearing }): ReactNode {
  const marks = useMemo(() => dialMarks(basicDial, facing), [facing]);
  return (
    <View aria-hidden className="aspect-square w-full max-w-[320px] self-center">
      <Drawing marks={marks} viewBox={DIAL_VIEW_BOX} />
    </View>
  );
}

/** A reading's photo, or else the dial at its facing. */
export function ReadingPicture({ reading: { facing, image } }: { reading: Observation }): ReactNode {
  const { t } = useTranslation('compass');
  const [viewed, setViewed] = useState<number | null>(null);
  if (!image) return <StillDial facing={facing} />;

  return (
    <>
      <Touchable
        aria-label={t('photo.open')}
        onPress={() => setViewed(0)}
        className="w-full max-w-[440px] self-center"
      >
        <Picture
          image={image}
          size="full"
          className="rounded-lg"
          style={{ aspectRatio: image.width / image.height }}
        />
      </Touchable>
      {viewed !== null && (
        <ImageViewer images={[image]} index={viewed} onIndex={setViewed} onClose={() => setViewed(null)} />
      )}
    </>
  );
}
