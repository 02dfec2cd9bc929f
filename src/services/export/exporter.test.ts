import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { aSite, aSurveyedSite, exportOf, ODD_NAME, ODD_NAME_WRITTEN } from '@/test/support/export';
import { readKml, readWorkbook } from '@/test/support/exportReaders';
import { aChart, aChosenDate } from '@/test/support/study';
import { aPoint, aRecord, enuOf, ORIGIN, somePoints, SQUARE } from '@/test/support/survey';
import { formatIds } from './formats';
import { createPacer } from './pacer';

const GRID = { system: 'gaussKruger', meridianDeg: 117 };

const kmlOf = async (site, settings) => readKml((await exportOf(site, 'kml', settings)).content);
const bookOf = async (site, settings, read) =>
  readWorkbook((await exportOf(site, 'xlsx', settings)).content, read);

/** The words of an export, without its format's notation. */
async function wordsOf(site, format, settings) {
  const { content } = await exportOf(site, format, settings);
  if (format === 'xlsx') return JSON.stringify(await readWorkbook(content));
  if (format === 'dxf') return content.replaceAll(/\r\n[13]\r\n/g, '');
  return content.replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function siteWith(record, fields) {
  const site = aSite(fields);
  site.add('record', aRecord({ buildingId: site.buildingId, ...record }));
  return site;
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

describe.each(formatIds)('every format: %s', (format) => {
  test('states its origin, frame, height, north and grid, and marks a constructed point', async () => {
    const words = await wordsOf(aSurveyedSite(), format, { grid: GRID });
    for (const part of ['24.658600000', '612.250 m', 'WGS 84', 'sea level', 'true north'])
      expect(words).toContain(part);
    for (const part of ['not a datum shift', 'EPSG:4548', '0.0015']) expect(words).toContain(part);
    expect(words).toMatch(/P4\W+(Method\W+)?constructed/i);
  });

  test('names each frame of a site that mixes them', async () => {
    const points = ['CGCS2000', 'cgcs 2000', 'ITRF2014'].map((frame, at) =>
      aPoint([at, 0], { corrections: { host: 'caster.test', port: 1, mountpoint: 'A', frame } }),
    );
    expect(await wordsOf(siteWith({ points }), format)).toContain('CGCS2000 (2 points)');
  });

  test.each(['en', 'zh-Hans', 'zh-Hant'])(
    'has no gap in %s, for a full site or an empty one',
    async (language) => {
      for (const site of [aSurveyedSite(), aSite({ project: { origin: null } }), siteWith({ points: [] })]) {
        expect(await wordsOf(site, format, { language, grid: GRID })).not.toMatch(
          /NaN|undefined|{{|\[object|column\./,
        );
      }
    },
  );
});

describe('KML', () => {
  test('has a folder for each building and one placemark for each point, above sea level', async () => {
    const { features, folders } = await kmlOf(aSurveyedSite(ODD_NAME));
    expect(folders.map(({ meta, children }) => [meta.name, children.length])).toEqual([
      ['Main hall', 4],
      [ODD_NAME_WRITTEN, 2],
    ]);
    expect(features[0].geometry.coordinates).toEqual([ORIGIN.lon, ORIGIN.lat, 605.85]);
    expect(features[1].properties).toMatchObject({
      name: 'P2',
      e_m: 10,
      h_ellipsoid_m: 612.25,
      satellites: 31,
    });
  });

  test('adds outlines and arrows in a folder of their own, with rings anticlockwise', async () => {
    const options = { outlines: true };
    const { folders } = await kmlOf(aSurveyedSite(), { options });
    expect(folders[2].children.map(({ properties }) => properties.name)).toEqual([
      'Area 1',
      'Main hall 178.0° true',
      'Gate 90.0° true',
    ]);
    const { features } = await kmlOf(siteWith({ points: somePoints(SQUARE.toReversed()) }), { options });
    const ring = features[4].geometry.coordinates[0].map(([lon, lat]) =>
      enuOf({ ...ORIGIN, lat, lon }).slice(0, 2),
    );
    expect(ring).toEqual([[0, 10], ...SQUARE]);
  });

  test('gives no altitude where the geoid separation is unknown', async () => {
    const { features } = await kmlOf(siteWith({ points: [aPoint([0, 0], { geoidSeparationM: null })] }));
    expect(features[0].geometry.coordinates).toHaveLength(2);
  });

  test('of one building leaves the others out', async () => {
    const site = aSurveyedSite('门楼');
    const { content, title } = await exportOf(site, 'kml', { buildingId: site.gateId });
    expect(readKml(content).features).toHaveLength(2);
    expect(title).toMatch(/^North courtyard - 门楼 \d{4}-\d\d-\d\d$/);
  });
});

describe('the workbook', () => {
  test('holds numbers as numbers and names as text', async () => {
    const { Buildings, Points, Records, Readings, Axes, Checks } = await bookOf(aSurveyedSite('_x0041_'));
    expect(Buildings[0]).toMatchObject({
      'Facing (°)': 182.6,
      'True facing (°)': 178,
      'Largest area (m²)': 100,
    });
    expect(Points.map(({ Point }) => Point)).toEqual(['P1', 'P2', 'P3', 'P4', '_x0041_', '=1+1']);
    expect(Points[3]).toMatchObject({
      Method: 'Constructed',
      Fix: null,
      'Pole height (m)': null,
      'N (m)': 10,
    });
    expect(Points[4]).toMatchObject({ 'Along the axis (m)': 5, 'Right of the axis (m)': 0.02, HDOP: 0.6 });
    expect(Records[0]).toMatchObject({ 'Horizontal area (m²)': 100, 'Length or perimeter (m)': 40 });
    expect(Readings[0]).toMatchObject({
      Mountains: '丁山癸向 兼午子',
      'Division of 120': 5,
      North: 'Magnetic',
    });
    expect(Axes).toMatchObject([{ Point: 'A1', 'True azimuth (°)': 90, 'E (m)': 20 }]);
    expect(Checks).toMatchObject([{ 'Check of': '=1+1', 'Shift (m)': 0.05 }]);
  });

  test('shows nine decimals of a degree', async () => {
    const { Points } = await bookOf(aSurveyedSite(), {}, (cell) => cell.numFmt);
    expect(Points[0]).toMatchObject({ 'Latitude (°)': '0.000000000', 'E (m)': '0.000' });
  });

  test('gives times on the local clock, and names its zone', async () => {
    vi.stubEnv('TZ', 'Asia/Shanghai');
    const { Points, Basis } = await bookOf(aSurveyedSite());
    expect(Points[0].Captured).toEqual(new Date('2026-03-01T10:00:00Z'));
    expect(Basis).toContainEqual({ Item: 'Time zone', Statement: 'UTC+8' });
  });

  test('words a slope that is undefined', async () => {
    const points = [aPoint([0, 0, 0]), aPoint([0, 0, 1])];
    const { Records } = await bookOf(siteWith({ type: 'line', points }));
    expect(Records[0]).toMatchObject({ 'Slope 1→2 (°)': 'undefined', 'Height difference 1→2 (m)': 1 });
  });

  test('works E/N/U out from the present origin, not the stored one', async () => {
    const { lat, lon, h } = aPoint([10, 0]);
    const { Points } = await bookOf(siteWith({}, { project: { origin: { lat, lon, h } } }));
    expect(Points.map((point) => point['E (m)'])).toEqual([-10, 0, 0, -10]);
  });
});

describe('the report', () => {
  test('names the zone of a reading’s time, as it was on that day', async () => {
    vi.stubEnv('TZ', 'Australia/Adelaide');
    expect(await wordsOf(aSurveyedSite(), 'pdf')).toContain('2026-03-01 13:30 UTC+10:30');
  });

  test('states the whole grid of a site in the south and west', async () => {
    const origin = { lat: -33.45, lon: -70.66, h: 570 };
    const site = siteWith({ points: somePoints(SQUARE, origin) }, { project: { origin } });
    const words = await wordsOf(site, 'pdf', { grid: { system: 'utm', meridianDeg: -69 } });
    expect(words).toMatch(/zone 19S · central meridian 69°W .* false northing 10,000 km .* EPSG:32719/);
    // The convergence is the longitude from the meridian times the sine of the latitude, to first order.
    expect(words).toMatch(/Grid convergence 0\.915\d°/);
  });

  test('gives each building its facing, readings, results, stakes and checks', async () => {
    const words = await wordsOf(aSurveyedSite(), 'pdf', { options: { author: 'County survey office' } });
    const parts = [
      'Prepared by County survey office',
      '182.6° magnetic 子山午向 兼癸丁',
      'Leaning toward Zi · slight, 2.4°',
      'Horizontal area 100.0 m²',
      'P4 was constructed by tape: 0.000 m from P1 toward P2, then 10.000 m across.',
      'Gate 5.000 2.0 cm right 0.500',
      '0.050 0.030 0.040 0.000',
    ];
    for (const part of parts) expect(words).toContain(part);
  });

  test('keeps names out of its markup and style sheet', async () => {
    const name = '"</style><script>x</script>';
    const site = siteWith(
      { name, points: [aPoint([0, 0], { name })] },
      { project: { name }, building: { name } },
    );
    const { content } = await exportOf(site, 'pdf', { options: { author: name } });
    expect(content).not.toContain('<script');
    expect(content.match(/<\/style>/g)).toHaveLength(1);
  });

  test("prints a project's charts and dates at any tier, unless they are switched off", async () => {
    const site = aSite();
    site.add('chart', aChart({ projectId: site.projectId }));
    site.add('chosenDate', aChosenDate({ projectId: site.projectId }));
    expect(await wordsOf(site, 'pdf', { tier: 'none' })).toMatch(/Main hall chart.*Moving in.*2027-03-12/);
    expect(await wordsOf(site, 'pdf', { options: { study: false } })).not.toContain('Main hall chart');
    expect(await wordsOf(site, 'pdf', { buildingId: site.buildingId })).not.toContain('Main hall chart');
  });

  test('counts the pictures that it had to leave out', async () => {
    const site = aSite();
    for (const [sortKey, id] of ['here', 'elsewhere'].entries()) {
      site.add('photo', { buildingId: site.buildingId, image: { id }, caption: id, sortKey });
    }
    const images = {
      dataUri: async ({ id }) => (id === 'here' ? 'data:,here' : Promise.reject(new Error())),
    };
    const { content, missingPictures } = await exportOf(site, 'pdf', { images });
    expect([content.match(/<img [^>]*/g), missingPictures]).toEqual([['<img src="data:,here" alt=""'], 1]);
  });

  test('repeats the head of a long table itself where the printer does not', async () => {
    const site = siteWith({
      type: 'point',
      points: somePoints(Array.from({ length: 50 }, (_, e) => [e, 0])),
    });
    const words = await wordsOf(site, 'pdf', { printer: { repeatsTableHeads: false } });
    expect(words.match(/Latitude/g)).toHaveLength(3);
  });
});

test('any name comes back from KML and the workbook, and stays on its own line in DXF', async () => {
  const unit = fc.constantFrom(...'<>&"\'\\^%_x0;# 子𠀀🧭é', ']]>', '&amp;', '{{name}}', '$t(title)', '$&');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 40, size: 'max' }), async (middle) => {
      const name = `(${middle})`;
      const site = siteWith({ points: [aPoint([0, 0], { name: `${name}\u0001\ud800` })] });
      expect((await kmlOf(site)).features[0].properties.name).toBe(name);
      expect((await bookOf(site)).Points[0].Point).toBe(name);
      expect((await exportOf(site, 'dxf')).content).toMatch(/^(\d+\r\n[ -~]{0,255}\r\n)+$/);
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('DXF and grid coordinates need the top tier', async () => {
  await expect(exportOf(aSurveyedSite(), 'dxf', { tier: 'vip' })).rejects.toThrow('common.forbidden');
  await expect(exportOf(aSurveyedSite(), 'kml', { tier: 'vip', grid: GRID })).rejects.toThrow(
    'common.forbidden',
  );
});

test('a slow export reports its progress, and stops when it is cancelled', async () => {
  let now = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const fractions = [];
  const stop = new AbortController();
  const pacer = createPacer((fraction) => fractions.push(fraction) === 2 && stop.abort(), stop.signal);
  await expect(exportOf(aSurveyedSite(), 'kml', { pacer })).rejects.toThrow('export.cancelled');
  expect(fractions).toEqual([0, 1 / 3]);
});
