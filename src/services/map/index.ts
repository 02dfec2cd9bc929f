import { atom, type Atom } from 'jotai/vanilla';
import type { TileLayer } from '@/src/contract/map';
import type { BaseLayer, PhoneLayer } from '@/src/domain/map/layers';
import type { AccountCore } from '../core';
import type { Slot } from '../storage/savedValues';

const tileLayersSlot: Slot<TileLayer[]> = { key: 'map.tileLayers', initial: [] };

export interface MapAdapters {
  hasMapView: boolean;
  phoneLayers: PhoneLayer[];
}

export interface MapService {
  /** One layer of each kind that this device can draw. The operator's come before the phone's own. */
  layersAtom: Atom<BaseLayer[]>;
  /** Asks the API for the operator's layers, and keeps them for when it is out of reach. */
  refresh(): Promise<void>;
}

export function createMapService(
  { api, saved }: AccountCore,
  { hasMapView, phoneLayers }: MapAdapters,
): MapService {
  return {
    layersAtom: atom((get) => {
      const tiles = get(saved.atomOf(tileLayersSlot));
      const others = phoneLayers.filter(({ kind }) => !tiles.some((layer) => layer.kind === kind));
      return hasMapView ? [...tiles, ...others] : [];
    }),
    async refresh() {
      const { layers } = await api.call('GET /map/layers', {});
      if (JSON.stringify(layers) !== JSON.stringify(saved.get(tileLayersSlot)))
        await saved.set(tileLayersSlot, layers);
    },
  };
}
