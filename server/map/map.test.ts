import { expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import { readConfig } from '../config';

const street = { kind: 'street', url: 'http://127.0.0.1/{z}/{x}/{y}.png', datum: 'gcj02' };
const api = serveApi({ MAP_LAYERS: JSON.stringify([street]) });
const layersFor = (MAP_LAYERS) =>
  readConfig({
    DATABASE_URL: 'postgres:///ziwu',
    SERVER_SECRET: 's'.repeat(32),
    IMAGE_FOLDER: 'images',
    MAP_LAYERS,
  }).MAP_LAYERS;

test('signed-in users, and no one else, get the configured layers', async () => {
  const { body } = await (await api.signIn()).call('GET /map/layers');
  expect(body).toEqual({ layers: [{ ...street, credit: '', maxZoom: 18 }] });
  expect((await api.call('GET /map/layers')).status).toBe(401);
});

test('there is no default host', () => {
  expect(layersFor(undefined)).toEqual([]);
});

test.each([
  [street.url, 'MAP_LAYERS: must be a JSON list'],
  [[{ ...street, datum: undefined }], 'MAP_LAYERS.0.datum: is not set'],
  [[{ ...street, url: 'http://127.0.0.1/{s}/{z}/{x}/{y}' }], 'no other placeholder'],
  [[{ ...street, maxzoom: 19 }], 'maxzoom'],
  [[street, street], 'one layer of each kind'],
])('a wrong setting stops the start and names the cause: %j', (setting, cause) => {
  expect(() => layersFor(typeof setting === 'string' ? setting : JSON.stringify(setting))).toThrow(cause);
});
