import type { FloorplanAdapters } from '.';

export const floorplanAdapters: FloorplanAdapters = {
  bytesAt: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  fetchable: async (uri) => uri,
};
