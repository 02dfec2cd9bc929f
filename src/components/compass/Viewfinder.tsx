import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveFacing } from '@/src/hooks/compass/useLiveFacing';
import type { Shoot } from '@/src/hooks/compass/useShutter';
import type { Burner } from './burner';
import { CameraOverlay } from './CameraOverlay';
import { PhotoBurner } from './PhotoBurner';

interface LensProps {
  /** Gives the way to take a photo once the camera runs, and null when it stops. Keep its identity. */
  onReady(camera: { shoot: Shoot } | null): void;
  onFailure(): void;
}

function Lens({ onReady, onFailure }: LensProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const burner = useRef<Burner>(null);
  useEffect(() => () => onReady(null), [onReady]);

  const shoot: Shoot = async (stamp) => {
    const photo = await camera.current?.takePictureAsync();
    if (!photo || !burner.current) throw new Error('The camera has closed');
    return burner.current.burn({ uri: photo.uri }, stamp);
  };

  return (
    <>
      <PhotoBurner ref={burner} />
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => onReady({ shoot })}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

interface ViewfinderProps extends LensProps {
  live: LiveFacing;
  /** Notices, over the top of the picture. */
  children: ReactNode;
}

export function Viewfinder({ live, children, ...lens }: ViewfinderProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View className="min-h-[18rem] flex-1 overflow-hidden rounded-lg bg-black">
      {isFocused && <Lens {...lens} />}
      <CameraOverlay live={live} />
      <View className="gap-2 p-2">{children}</View>
    </View>
  );
}
