import type { ComponentType } from 'react';
import type { Adapters } from '@/src/services/features';

/** One feature's stand-in: the adapters that it replaces, and how a person or a browser test drives it. */
export interface StandIn {
  adapters: Partial<Adapters>;
  /** Its part of the simulator panel. */
  Controls?: ComponentType;
  /** Drawn beside the panel's tab, over every screen. */
  Shortcut?: ComponentType;
  /** Browser tests and benchmarks reach these as `ziwuSimulator.<name>`. */
  handles?: Record<string, object>;
}
