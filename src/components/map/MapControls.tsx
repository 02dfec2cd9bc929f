import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Position } from '@/src/contract/common';
import { scaleBarOf, zoomed } from '@/src/domain/map/camera';
import type { Camera } from '@/src/domain/shapes/viewport';
import { useLiveSpot } from '@/src/hooks/map/useLiveSpot';
import { useTheme } from '@/src/hooks/useTheme';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** North, the scale and the tiles' credit. The bottom left corner is kept clear for Apple's and Google's marks. */
export function MapKey({ scale, credit }: { scale: number; credit: string }): ReactNode {
  const { t } = useTranslation('map');
  const { colours } = useTheme();
  const bar = scaleBarOf(scale);
  return (
    <View pointerEvents="none" className="absolute inset-0 items-start justify-between">
      <View className="m-2 flex-row items-end gap-3 rounded-lg bg-surface/90 px-2 pb-2 pt-1">
        <View accessible role="img" aria-label={t('north')} className="items-center">
          <Text variant="caption" weight="bold">
            {t('north_mark')}
          </Text>
          <Svg width={12} height={16}>
            <Path d="M6 0l6 16l-6 -4l-6 4Z" fill={colours.text} />
          </Svg>
        </View>
        <View accessible role="img" aria-label={t('scale', { length: bar.text })}>
          <Text variant="caption" numeric>
            {bar.text}
          </Text>
          <View className="h-1.5 border-2 border-t-0 border-text" style={{ width: bar.width }} />
        </View>
      </View>
      {!!credit && (
        <Text variant="caption" className="max-w-[75%] self-end rounded-tl bg-surface/90 px-1.5">
          {credit}
        </Text>
      )}
    </View>
  );
}

interface CameraButtonsProps {
  origin: Position;
  camera: Camera;
  /** Null fits the view to the site. */
  onCamera(camera: Camera | null): void;
}

function LocateButton({ origin, camera, onCamera }: CameraButtonsProps): ReactNode {
  const { t } = useTranslation('map');
  const live = useLiveSpot(origin);
  if (!live) return null;
  return (
    <IconButton
      icon="locate"
      label={t('locate')}
      onPress={() => onCamera({ ...live, scale: camera.scale })}
      className="border-r border-border"
    />
  );
}

export function CameraButtons(props: CameraButtonsProps): ReactNode {
  const { t } = useTranslation('map');
  const { camera, onCamera } = props;
  return (
    <View className="absolute bottom-6 right-2 flex-row gap-2">
      <Panel className="flex-row">
        <LocateButton {...props} />
        <IconButton icon="scan" label={t('fit')} onPress={() => onCamera(null)} />
      </Panel>
      <Panel className="flex-row">
        <IconButton
          icon="add"
          label={t('zoom_in')}
          onPress={() => onCamera(zoomed(camera, 2))}
          className="border-r border-border"
        />
        <IconButton icon="remove" label={t('zoom_out')} onPress={() => onCamera(zoomed(camera, 0.5))} />
      </Panel>
    </View>
  );
}
