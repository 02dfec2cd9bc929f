import { Fragment, useMemo, useRef, type ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polygon,
  Polyline,
  UrlTile,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Position } from '@/src/contract/common';
import type { Planar } from '@/src/domain/geodesy/plane';
import { LINE_HEIGHT } from '@/src/domain/map/labels';
import { METRES_PER_DEGREE, metresPerDegreeEast, projectionFor } from '@/src/domain/map/projection';
import type { Camera } from '@/src/domain/shapes/viewport';
import { useCameraLink } from '@/src/hooks/map/useCameraLink';
import { useLiveSpot } from '@/src/hooks/map/useLiveSpot';
import { useTheme } from '@/src/hooks/useTheme';
import { dotLooks, labelLooks, strokeLooks, useDrawing, type BaseMapProps, type Drawing } from './surface';

interface Placing {
  scale: number;
  locate(at: Planar): LatLng;
}

function MapDot({
  type,
  at,
  scale,
  locate,
}: Placing & { type: keyof typeof dotLooks; at: Planar }): ReactNode {
  const { colours } = useTheme();
  const { ring, core, radius } = dotLooks[type];
  return (
    <Circle
      center={locate(at)}
      radius={radius / scale}
      strokeColor={colours[ring]}
      strokeWidth={2}
      fillColor={colours[core]}
      zIndex={type === 'live' ? 4 : 3}
    />
  );
}

function LiveDot({ origin, ...placing }: Placing & { origin: Position }): ReactNode {
  const live = useLiveSpot(origin);
  return live && <MapDot type="live" at={live} {...placing} />;
}

function Overlays({ strokes, dots, labels, scale, locate }: Drawing & Placing): ReactNode {
  const { colours } = useTheme();
  return (
    <>
      {strokes.map(({ key, type, places }) => {
        const { ink, width } = strokeLooks[type];
        const corners = places.map(locate);
        const path = type === 'polygon' ? [...corners, ...corners.slice(0, 1)] : corners;
        return (
          <Fragment key={key}>
            {type === 'polygon' && (
              <Polygon coordinates={corners} fillColor={`${colours[ink]}33`} strokeWidth={0} />
            )}
            <Polyline coordinates={path} strokeColor={colours.surface} strokeWidth={width + 2} zIndex={1} />
            <Polyline coordinates={path} strokeColor={colours[ink]} strokeWidth={width} zIndex={2} />
          </Fragment>
        );
      })}
      {dots.map(({ key, type, at }) => (
        <MapDot key={key} type={type} at={at} scale={scale} locate={locate} />
      ))}
      {labels.map(({ lines, rank, middle }, at) => {
        const { ink, fontWeight } = labelLooks[rank];
        return (
          <Marker key={at} coordinate={locate(middle)} anchor={{ x: 0.5, y: 0.5 }}>
            <View className="rounded bg-surface/90 px-1">
              <Text
                allowFontScaling={false}
                style={{
                  color: colours[ink],
                  fontWeight,
                  fontSize: 12,
                  lineHeight: LINE_HEIGHT,
                  textAlign: 'center',
                }}
              >
                {lines.join('\n')}
              </Text>
            </View>
          </Marker>
        );
      })}
    </>
  );
}

/** The site over Apple's or Google's map, or over the operator's tiles in their map view. */
export function BaseMap({ layer, onLoad, ...surface }: BaseMapProps): ReactNode {
  const {
    content: { origin },
    size,
    camera,
    onCamera,
    onTap,
  } = surface;
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const drawing = useDrawing(surface);
  const projection = useMemo(() => projectionFor(origin, layer.datum), [origin, layer.datum]);
  const tiles = 'url' in layer ? layer : null;
  const ownType = layer.kind === 'street' ? 'standard' : 'satellite';

  const spotOf = ({ latitude, longitude }: LatLng): Planar =>
    projection.toPlanar({ lat: latitude, lon: longitude });

  function locate(at: Planar): LatLng {
    const { lat, lon } = projection.toDrawn(at);
    return { latitude: lat, longitude: lon };
  }

  function regionOf(wanted: Camera): Region {
    const centre = locate(wanted);
    return {
      ...centre,
      latitudeDelta: size.height / wanted.scale / METRES_PER_DEGREE,
      longitudeDelta: size.width / wanted.scale / metresPerDegreeEast(centre.latitude),
    };
  }

  function cameraOf(region: Region): Camera {
    const { e, n } = spotOf(region);
    return { e, n, scale: size.width / (region.longitudeDelta * metresPerDegreeEast(region.latitude)) };
  }

  const report = useCameraLink(camera, onCamera, (wanted) =>
    map.current?.animateToRegion(regionOf(wanted), 200),
  );

  return (
    <MapView
      ref={map}
      style={size}
      initialRegion={regionOf(camera)}
      mapType={tiles && Platform.OS === 'android' ? 'none' : ownType}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Apple's map does not say when its tiles have arrived.
      onMapReady={Platform.OS === 'ios' ? onLoad : undefined}
      onMapLoaded={onLoad}
      onRegionChangeComplete={(region) => region.longitudeDelta > 0 && report(cameraOf(region))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onTap(spotOf(nativeEvent.coordinate))
      }
      onMarkerPress={({ nativeEvent }) => onTap(spotOf(nativeEvent.coordinate))}
    >
      {tiles && (
        <UrlTile urlTemplate={tiles.url} maximumNativeZ={tiles.maxZoom} shouldReplaceMapContent zIndex={-1} />
      )}
      <Overlays {...drawing} scale={camera.scale} locate={locate} />
      <LiveDot origin={origin} scale={camera.scale} locate={locate} />
    </MapView>
  );
}
