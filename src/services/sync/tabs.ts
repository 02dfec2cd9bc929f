/** The other copies of the app that share this device's storage. */
export interface Tabs {
  /** Runs a task while no other copy runs one of the same name. */
  alone(name: string, task: () => Promise<void>): Promise<void>;
  /** Tells which keys the others write or remove. */
  watch(tell: (keys: string[]) => void, until: AbortSignal): void;
}
