import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useCameraLink } from '@/src/hooks/map/useCameraLink';
import { useLiveSpot } from '@/src/hooks/map/useLiveSpot';
import { useTheme } from '@/src/hooks/useTheme';
import { openLeaflet, type LeafletEvents, type LeafletMap } from './leafletMap';
import { useDrawing, type BaseMapProps } from './surface';

/** The site over the operator's tiles, in Leaflet. */
export function BaseMap({ layer, ...surface }: BaseMapProps): ReactNode {
  const {
    content: { origin },
    size,
    camera,
    onCamera,
  } = surface;
  const { colours } = useTheme();
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const drawing = useDrawing(surface);
  const live = useLiveSpot(origin);
  const report = useCameraLink(camera, onCamera, (wanted) => map.current?.moveTo(wanted));
  const latest = useEffectEvent(() => ({ ...surface, onCamera: report }));

  useEffect(() => {
    if (!element.current || !('url' in layer)) return;
    const events: LeafletEvents = {
      onCamera: (moved) => latest().onCamera(moved),
      onTap: (at) => latest().onTap(at),
      onLoad: () => latest().onLoad(),
      onFail: () => latest().onFail(),
    };
    map.current = openLeaflet(element.current, origin, layer, events);
    map.current.moveTo(latest().camera);
    return map.current.remove;
  }, [origin, layer]);

  useEffect(() => map.current?.draw(drawing, colours), [drawing, colours]);
  useEffect(() => map.current?.drawLive(live, colours), [live, colours]);

  return <div ref={element} style={{ ...size, zIndex: 0, background: colours.surface }} />;
}
