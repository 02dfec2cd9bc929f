import type { Position } from '@/src/contract/common';

/** The ground where the simulated pole first stands, among the earth houses of Yongding in Fujian. */
export const SITE: Position = { lat: 24.6617, lon: 116.9736, h: 400 };
export const SIMULATED_POLE_M = 1.8;

export const SIMULATED_RECEIVER = { name: 'Simulated receiver', address: 'simulated' };

export const SIMULATED_CASTER = {
  host: 'caster.test',
  port: 2101,
  mountpoint: 'NETWORK',
  username: 'ziwu',
  password: 'meridian',
  frame: 'CGCS2000',
  version: 2,
} as const;
