import type { TileLayer } from '@/src/contract/map';

/** Apple's or Google's map, which the phone fetches by itself. */
export interface PhoneLayer {
  kind: TileLayer['kind'];
  /** `mainland` is GCJ-02 in mainland China and WGS84 elsewhere. */
  datum: 'wgs84' | 'mainland';
}

export type BaseLayer = TileLayer | PhoneLayer;
export type LayerChoice = BaseLayer['kind'] | 'plan';
