import { joinBytes } from './bytes';

export interface RecentBytes {
  add(bytes: Uint8Array): void;
  /** Oldest first. */
  read(): Uint8Array<ArrayBuffer>;
}

/** Keeps the last `capacity` bytes of a stream. */
export function createRecentBytes(capacity: number): RecentBytes {
  const ring = new Uint8Array(capacity);
  let written = 0;

  return {
    add(bytes) {
      const kept = bytes.subarray(-capacity);
      const at = written % capacity;
      ring.set(kept.subarray(0, capacity - at), at);
      ring.set(kept.subarray(capacity - at));
      written += kept.length;
    },
    read() {
      const at = written % capacity;
      return written < capacity ? ring.slice(0, at) : joinBytes([ring.subarray(at), ring.subarray(0, at)]);
    },
  };
}
