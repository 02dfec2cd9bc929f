import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ImageRef, ImageSize } from '@/src/contract/images';
import { hasCode } from '@/src/domain/errors';
import { usePicture } from '@/src/hooks/images/usePicture';
import { Placeholder } from './Placeholder';
import { UploadMark } from './UploadMark';

interface PictureProps {
  image: ImageRef;
  /** A thumbnail also shows how its upload stands. A full picture keeps every pixel, for zooming. */
  size?: ImageSize;
  fit?: 'cover' | 'contain';
  /** Without one, the picture is decoration. */
  label?: string;
  /** The caller gives the frame its size and corners. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Shown in place of every sign of loading, failure and upload, where there is no room for them. */
  fallback?: ReactNode;
  onLoad?(): void;
}

/** White behind the picture and no further, for the transparency that a phone's own files may have. */
function Paper({ image: { width, height }, fit }: Pick<PictureProps, 'image' | 'fit'>): ReactNode {
  if (fit === 'cover') return <View className="absolute inset-px bg-white" />;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Rect width={width} height={height} fill="white" />
    </Svg>
  );
}

export function Picture({
  image,
  size = 'thumb',
  fit = 'cover',
  label = '',
  className = '',
  style,
  fallback,
  onLoad,
}: PictureProps): ReactNode {
  const { uri, error } = usePicture(image, size);
  const [outcome, setOutcome] = useState<{ uri: string; drawn: boolean }>();
  const drawn = outcome && outcome.uri === uri ? outcome.drawn : undefined;
  const failed = !!error || drawn === false;
  const state = hasCode(error, 'common.not_found') ? 'absent' : failed ? 'failed' : 'loading';

  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      {drawn ? (
        <Paper image={image} fit={fit} />
      ) : (
        (fallback ?? <Placeholder state={state} worded={size === 'full'} />)
      )}
      {!!uri && !failed && (
        <Image
          source={{ uri }}
          recyclingKey={image.id}
          accessible={!!label}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="memory"
          allowDownscaling={size === 'thumb'}
          draggable={false}
          style={StyleSheet.absoluteFill}
          onError={() => setOutcome({ uri, drawn: false })}
          onLoad={() => {
            setOutcome({ uri, drawn: true });
            onLoad?.();
          }}
        />
      )}
      {size === 'thumb' && !fallback && <UploadMark image={image} />}
    </View>
  );
}
