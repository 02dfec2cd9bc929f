import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { Palette } from '@/constants/themes';
import type { Position } from '@/src/contract/common';
import type { TileLayer } from '@/src/contract/map';
import type { Planar } from '@/src/domain/geodesy/plane';
import { LINE_HEIGHT, type Label } from '@/src/domain/map/labels';
import { metresPerDegreeEast, projectionFor } from '@/src/domain/map/projection';
import type { Camera } from '@/src/domain/shapes/viewport';
import { dotLooks, labelLooks, strokeLooks, type BaseMapProps, type Drawing } from './surface';

const MOST_ZOOM = 24;

export type LeafletEvents = Pick<BaseMapProps, 'onCamera' | 'onTap' | 'onLoad' | 'onFail'>;

/** A Leaflet map that speaks in the site's plane. */
export interface LeafletMap {
  moveTo(camera: Camera): void;
  draw(drawing: Drawing, colours: Palette): void;
  drawLive(at: Planar | null, colours: Palette): void;
  remove(): void;
}

function labelIcon({ lines, rank, width, height }: Label, colours: Palette): L.DivIcon {
  const { ink, fontWeight } = labelLooks[rank];
  const html = document.createElement('div');
  html.textContent = lines.join('\n');
  html.className = 'whitespace-pre rounded bg-surface/90 text-center';
  Object.assign(html.style, {
    color: colours[ink],
    font: `${fontWeight} 12px/${LINE_HEIGHT}px system-ui, sans-serif`,
  });
  return L.divIcon({ html, className: '', iconSize: [width, height] });
}

function tilesOf({ url, maxZoom }: TileLayer, events: LeafletEvents): L.TileLayer {
  let arrived = false;
  return L.tileLayer(url, { maxNativeZoom: maxZoom, maxZoom: MOST_ZOOM })
    .once('tileload', () => {
      arrived = true;
      events.onLoad();
    })
    .once('load', () => arrived || events.onFail());
}

export function openLeaflet(
  element: HTMLElement,
  origin: Position,
  layer: TileLayer,
  events: LeafletEvents,
): LeafletMap {
  const projection = projectionFor(origin, layer.datum);
  const map = L.map(element, {
    zoomControl: false,
    attributionControl: false,
    zoomSnap: 0,
    trackResize: false,
  });
  const [site, live] = [L.layerGroup().addTo(map), L.layerGroup().addTo(map)];
  const spotOf = ({ lat, lng }: L.LatLng): Planar => projection.toPlanar({ lat, lon: lng });
  const metresAround = ({ lat }: L.LatLng): number => 360 * metresPerDegreeEast(lat);

  function locate(at: Planar): L.LatLng {
    const { lat, lon } = projection.toDrawn(at);
    return L.latLng(lat, lon);
  }

  function dot(type: keyof typeof dotLooks, at: Planar, colours: Palette): L.Layer {
    const { ring, core, radius } = dotLooks[type];
    const pane = type === 'live' ? 'markerPane' : 'overlayPane';
    return L.circleMarker(locate(at), {
      pane,
      radius,
      color: colours[ring],
      weight: 2,
      fillColor: colours[core],
      fillOpacity: 1,
    });
  }

  map.addLayer(tilesOf(layer, events));
  map.on('click', ({ latlng }) => events.onTap(spotOf(latlng)));
  map.on('moveend', () => {
    const { e, n } = spotOf(map.getCenter());
    events.onCamera({ e, n, scale: L.CRS.EPSG3857.scale(map.getZoom()) / metresAround(map.getCenter()) });
  });

  return {
    moveTo(camera) {
      const centre = locate(camera);
      map.setView(centre, L.CRS.EPSG3857.zoom(camera.scale * metresAround(centre)), { animate: false });
    },
    draw({ strokes, dots, labels }, colours) {
      if (element.clientWidth > 0) map.invalidateSize();
      site.clearLayers();
      for (const { type, places } of strokes) {
        const { ink, width, fillOpacity } = strokeLooks[type];
        const path = places.map(locate);
        const Trace: new (path: L.LatLng[], look: L.PathOptions) => L.Layer =
          type === 'polygon' ? L.Polygon : L.Polyline;
        site.addLayer(new Trace(path, { color: colours.surface, weight: width + 2, fill: false }));
        site.addLayer(new Trace(path, { color: colours[ink], weight: width, fillOpacity }));
      }
      for (const { type, at } of dots) site.addLayer(dot(type, at, colours));
      for (const label of labels) {
        site.addLayer(
          L.marker(locate(label.middle), {
            icon: labelIcon(label, colours),
            interactive: false,
            keyboard: false,
          }),
        );
      }
    },
    drawLive(at, colours) {
      live.clearLayers();
      if (at) live.addLayer(dot('live', at, colours));
    },
    remove: () => map.remove(),
  };
}
