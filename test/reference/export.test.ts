import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { aSite, aSurveyedSite, exportOf, ODD_NAME, ODD_NAME_WRITTEN } from '../support/export';
import { readWorkbook } from '../support/exportReaders';
import { aRecord, enuOf, somePoints, SQUARE } from '../support/survey';

const folder = mkdtempSync(path.join(tmpdir(), 'ziwu-export-'));
afterAll(() => rmSync(folder, { recursive: true }));

const PLACES = [...SQUARE.map(([e, n]) => [e, n, 0]), [25, -0.02, 0.5], [30, 0, 1]];

/** Every feature as GDAL reads it. A warning fails the test. */
function ogrinfo({ extension, content }, ...query) {
  const file = path.join(folder, `site.${extension}`);
  writeFileSync(file, content);
  const { stdout, stderr } = spawnSync('ogrinfo', ['-ro', '-al', '-q', file, ...query], { encoding: 'utf8' });
  expect(stderr).toBe('');
  return stdout
    .split('OGRFeature(')
    .slice(1)
    .map((text) => {
      const [, type, numbers] = /^ {2}([A-Z]+)(?: Z)? (\(.*)$/m.exec(text);
      const fields = Array.from(text.matchAll(/^ {2}(\w+) \(\w+\) = (.*(?:\n\S.*)*)/gm), (match) =>
        match.slice(1),
      );
      return { ...Object.fromEntries(fields), type, at: numbers.match(/-?[\d.]+/g).map(Number) };
    });
}

/** Easting and northing by PROJ. `target` is an EPSG code or a definition. */
function cs2cs(source, target, northingFirst, places) {
  const input = places.map(({ lat, lon }) => `${lat} ${lon}\n`).join('');
  const lines = execFileSync('cs2cs', ['-f', '%.6f', source, '+to', ...target.split(' ')], {
    input,
    encoding: 'utf8',
  });
  return lines
    .trim()
    .split('\n')
    .map((line) => {
      const pair = line.split(/\s+/, 2).map(Number);
      return northingFirst ? pair.reverse() : pair;
    });
}

test('GDAL finds the points, data, names and outlines of the KML', async () => {
  const features = ogrinfo(await exportOf(aSurveyedSite(ODD_NAME), 'kml', { options: { outlines: true } }));
  const points = features.filter(({ type }) => type === 'POINT');
  expect(points.map(({ at: [lon, lat, altitude] }) => enuOf({ lat, lon, h: altitude + 6.4 }))).toEqual(
    PLACES,
  );
  expect(points.map(({ Name }) => Name)).toEqual([
    'P1',
    'P2',
    'P3',
    'P4 (constructed)',
    ODD_NAME_WRITTEN,
    '=1+1',
  ]);
  expect(points[1]).toMatchObject({
    building: 'Main hall',
    e_m: '10',
    satellites: '31',
    h_ellipsoid_m: '612.25',
  });
  expect(features.slice(6).map(({ type }) => type)).toEqual([
    'POLYGON',
    'MULTILINESTRING',
    'MULTILINESTRING',
  ]);
});

test('GDAL finds the points, layers, labels and area of the DXF', async () => {
  const file = await exportOf(aSurveyedSite(`${ODD_NAME}\n0\nEOF`), 'dxf', { language: 'zh-Hans' });
  const features = ogrinfo(file);
  const on = (layer) => features.filter(({ Layer }) => Layer === layer);
  const points = features.filter(({ type, Layer }) => type === 'POINT' && Layer.startsWith('POINTS'));
  expect(points.map(({ at }) => at)).toEqual(PLACES);
  expect(on('POINTS_CONSTRUCTED')).toMatchObject([{ at: [0, 10, 0] }]);
  expect(
    on('POINT_NAMES')
      .map(({ Text }) => Text)
      .slice(3),
  ).toEqual(['P4（推算点）', '正厅 <&"\'> ]]> ? 0 EOF', '=1+1', 'A1']);
  expect(on('NOTES')[0].Text).toContain('Y 指向真北');
  expect(on('AXES')[0].at).toEqual([20, 0, 32, 0].map((metres) => expect.closeTo(metres, 3)));

  const [outline] = ogrinfo(
    file,
    '-sql',
    "SELECT OGR_GEOM_AREA AS area FROM entities WHERE Layer = 'OUTLINES'",
  );
  expect(Number(outline.area)).toBeCloseTo(100, 2);
});

const CITY_GRID = '+proj=tmerc +lon_0=116.35 +x_0=500000 +a=6378137 +rf=298.257222101';

test.each([
  ['Fujian', 24.6586, 117.0036, 'gaussKruger', 117, 'EPSG:4548'],
  ['the edge of a zone', 45.75, 127.49, 'gaussKruger', 126, 'EPSG:4551'],
  ['a neighbouring zone', 39.47, 75.99, 'gaussKruger', 78, 'EPSG:4535'],
  ['a city grid', 39.9, 116.39, 'gaussKruger', 116.35, CITY_GRID],
  ['Bangkok', 13.73182825, 100.64473792, 'utm', 99, 'EPSG:32647'],
  ['Sydney', -33.87, 151.21, 'utm', 153, 'EPSG:32756'],
  ['Vancouver', 49.28, -123.12, 'utm', -123, 'EPSG:32610'],
])('PROJ agrees within 1 mm in every format: %s', async (_name, lat, lon, system, meridianDeg, target) => {
  const origin = { lat, lon, h: 50 };
  const points = somePoints(
    [
      [0, 0],
      [850, -40],
      [-300, 4000],
    ],
    origin,
  );
  const site = aSite({ project: { origin } });
  site.add('record', aRecord({ buildingId: site.buildingId, points }, origin));
  const exported = (format) => exportOf(site, format, { grid: { system, meridianDeg } });
  const byProj = (places) =>
    cs2cs(system === 'utm' ? 'EPSG:4326' : 'EPSG:4490', target, target.startsWith('EPSG:45'), places);
  const expected = byProj(points);

  const { Points, Basis } = await readWorkbook((await exported('xlsx')).content);
  const report = (await exported('pdf')).content.replace(/<[^>]*>/g, ' ');
  const found = [
    Points.map((point) => [point['Grid easting (m)'], point['Grid northing (m)']]),
    ogrinfo(await exported('kml')).map(({ easting_m, northing_m }) => [easting_m, northing_m]),
    ogrinfo(await exported('dxf'), '-where', "Layer = 'POINTS'").map(({ at }) => at),
    Array.from(report.matchAll(/P\d +(\d{7}\.\d+) +(\d+\.\d+)/g), ([, northing, easting]) => [
      easting,
      northing,
    ]),
  ];
  for (const pairs of found) {
    const missesM = expected.map(([e, n], at) => Math.hypot(pairs[at][0] - e, pairs[at][1] - n));
    expect(Math.max(...missesM)).toBeLessThan(0.001);
  }

  const [[e0, n0], [e1, n1]] = byProj([
    { lat: lat - 0.001, lon },
    { lat: lat + 0.001, lon },
  ]);
  const stated = Basis.find(({ Item }) => Item === 'Grid convergence').Statement.replace('−', '-');
  expect(parseFloat(stated)).toBeCloseTo((-Math.atan2(e1 - e0, n1 - n0) * 180) / Math.PI, 3);
});
