import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Planar } from '@/src/domain/geodesy/plane';
import type { Size } from '@/src/domain/images/sizes';
import type { BaseLayerState } from '@/src/hooks/map/useBaseLayer';
import { useMapCamera } from '@/src/hooks/map/useMapCamera';
import type { MapContent } from '@/src/hooks/map/useMapContent';
import { useSize } from '@/src/hooks/useSize';
import { Panel } from '../ui/Panel';
import { BaseMap } from './BaseMap';
import { LayerControls } from './LayerControls';
import { CameraButtons, MapKey } from './MapControls';
import { PlanView } from './PlanView';

interface MapFrameProps {
  content: MapContent;
  /** When this changes, the view fits the content again. */
  subject: string;
  base: BaseLayerState;
  onTap(at: Planar, scale: number): void;
}

/** The plan covers a base map until that has loaded, so the site is never out of sight. */
function Surfaces({ content, subject, base, size, onTap }: MapFrameProps & { size: Size }): ReactNode {
  const { t } = useTranslation('map');
  const [camera, setCamera] = useMapCamera(content, size, subject);
  const tap = (at: Planar): void => onTap(at, camera.scale);
  const surface = { content, size, camera, onCamera: setCamera, onTap: tap };
  const { layer, phase, setPhase } = base;
  const shown = phase === 'loaded' ? layer : undefined;
  const fail = (): void => setPhase('failed');

  return (
    <>
      <View role="group" aria-label={t(`layer.${shown?.kind ?? 'plan'}`)} className="absolute inset-0">
        {layer && phase !== 'failed' && (
          <ErrorBoundary key={JSON.stringify([layer, content.origin])} fallback={null} onError={fail}>
            <BaseMap {...surface} layer={layer} onLoad={() => setPhase('loaded')} onFail={fail} />
          </ErrorBoundary>
        )}
        {!shown && <PlanView {...surface} />}
      </View>
      <MapKey scale={camera.scale} credit={shown && 'url' in shown ? shown.credit : ''} />
      <CameraButtons origin={content.origin} camera={camera} onCamera={setCamera} />
      <LayerControls base={base} />
    </>
  );
}

export function MapFrame(props: MapFrameProps): ReactNode {
  const [size, measure] = useSize();
  return (
    <Panel className="mx-4 mb-3 flex-1">
      <View className="flex-1" onLayout={measure} testID="map-frame">
        {size && <Surfaces {...props} size={size} />}
      </View>
    </Panel>
  );
}
