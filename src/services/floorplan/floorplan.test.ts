import { expect, test } from 'vitest';
import { createFloorplanService } from '.';

const { asPdf } = createFloorplanService({}, {});

test.each([
  { name: 'PLAN.PDF', mimeType: 'application/octet-stream' },
  { name: 'download', mimeType: 'application/pdf' },
])('$name as $mimeType is a PDF', (file) => {
  expect(asPdf(file)).toMatchObject({ name: file.name });
});

test.each([{}, { name: 'IMG_1.HEIC', mimeType: '' }, { name: 'scan', mimeType: 'application/octet-stream' }])(
  '%o is left for the image decoder to judge',
  (file) => expect(asPdf(file)).toBeNull(),
);

test.each([
  ['too_large', { name: 'set.pdf', size: 51 * 2 ** 20 }],
  ['cad', { name: '一层.dxf', mimeType: 'image/vnd.dxf' }],
  ['other_type', { name: 'plans.zip', mimeType: 'application/zip' }],
])('a file is refused as %s before it is read', (code, file) => {
  expect(() => asPdf(file)).toThrow(`floorplan.${code}`);
});
