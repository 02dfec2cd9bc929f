import { createServer } from 'node:http';
import { makePicture } from '../../support/images';
import { figure } from './app';

export const plan = (page) => figure(page, 'Site plan');

/** The middle of an element, in the page. */
export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A tile server on a loopback port, which the API then names as the street map. `asked` lists `[z, x, y]`. */
export async function serveTiles(page, datum) {
  const tile = await makePicture({ width: 256, height: 256, colour: '#d9d2c0', format: 'png' });
  const tiles = { asked: [], down: false, stop: () => server.close().closeAllConnections() };
  const server = createServer((request, reply) => {
    tiles.asked.push(request.url.match(/\d+/g).map(Number));
    if (tiles.down) reply.writeHead(503).end();
    else reply.writeHead(200, { 'content-type': 'image/png' }).end(tile);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  page.once('close', tiles.stop);

  const url = `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png`;
  const layers = [{ kind: 'street', url, datum, credit: '© Test <tiles>', maxZoom: 18 }];
  await page.route('**/api/map/layers', (route) => route.fulfill({ json: { layers } }));
  return tiles;
}
