import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aBuilding, aProject, rowsOf } from '@/test/support/rows';
import { aRecord } from '@/test/support/survey';
import { placeOfProject } from '../compass/places';
import { recordsOf, siteOf } from '../survey/site';
import { contentsOf, recentProjects } from './contents';
import { recentlyDeleted } from './deleted';
import { nameOf, nextName, searchProjects } from './names';
import { inGalleryOrder, movePhoto, nextSortKey } from './photos';
import { isSameSite, sampleOf } from './sites';

const day = (number) => new Date(Date.UTC(2026, 2, number)).toISOString();

function twoProjects() {
  const { rows, put } = rowsOf();
  put('project', 'north', aProject({ address: 'Yongding 永定' }));
  put('project', 'ridge', aProject({ name: 'Pine ridge' }), { updatedAt: day(5) });
  put('building', 'hall', aBuilding({ projectId: 'north' }));
  put('building', 'wing', aBuilding({ projectId: 'north', name: 'Wing 2' }));
  put('record', 'a', aRecord({ buildingId: 'hall' }));
  put('record', 'b', aRecord({ buildingId: 'wing' }));
  put('chart', 'c', { projectId: 'north' });
  return { rows, put };
}
const ids = (list) => list.map(({ id }) => id);

describe('projects', () => {
  test('one with only compass readings takes its declination from where they were read', () => {
    const { rows, put } = twoProjects();
    expect(placeOfProject(rows, 'north')).toBeNull();
    put('reading', 'door', { buildingId: 'wing', place: { lat: 24.66, lon: 117 } });
    expect(placeOfProject(rows, 'north')).toEqual({ lat: 24.66, lon: 117 });
  });

  test('contents count every depth, and nothing that is deleted already', () => {
    const { rows, put } = twoProjects();
    expect(contentsOf(rows, 'project', 'north').counts).toEqual({ building: 2, record: 2, chart: 1 });
    put('building', 'wing', aBuilding({ projectId: 'north' }), { deletedAt: day(6) });
    expect(contentsOf(rows, 'project', 'north').counts).toEqual({ building: 1, record: 1, chart: 1 });
    expect(contentsOf(rows, 'record', 'a').counts).toEqual({});
  });

  test('work on a record brings its project to the top', () => {
    const { rows, put } = twoProjects();
    expect(ids(recentProjects(rows))).toEqual(['ridge', 'north']);
    put('record', 'a', aRecord({ buildingId: 'hall' }), { updatedAt: day(6) });
    expect(ids(recentProjects(rows))).toEqual(['north', 'ridge']);
  });

  test.each([
    ['  PINE ', ['ridge']],
    ['永定', ['north']],
    ['ｗｉｎｇ　２ court', ['north']],
    ['pine hall', []],
  ])('a search for "%s"', (query, found) => {
    const { rows } = twoProjects();
    expect(ids(searchProjects(rows, recentProjects(rows), query))).toEqual(found);
  });

  test('a suggested name is never one in use', () => {
    expect(nextName([], (number) => `B${number}`)).toBe('B1');
    expect(nextName([{ name: 'B3' }, { name: 'B4' }], (number) => `B${number}`)).toBe('B5');
  });

  test('a site changes only with its own rows', () => {
    const { rows, put } = twoProjects();
    const site = () => siteOf(rows, rows.get('project', 'north'));
    const before = site();
    put('building', 'grave', aBuilding({ projectId: 'ridge' }));
    expect(isSameSite(before, site())).toBe(true);
    put('record', 'b', aRecord({ buildingId: 'hall' }));
    expect(isSameSite(before, site())).toBe(false);
  });

  test('a sample of a large site is small and leaves out no building', () => {
    const { rows, put } = twoProjects();
    const record = aRecord({ buildingId: 'hall' });
    for (let count = 0; count < 998; count++) put('record', `r${count}`, record);
    const sample = sampleOf(siteOf(rows, rows.get('project', 'north')), 400);
    expect(recordsOf(sample)).toHaveLength(101);
    expect(ids(sample.buildings[1].records)).toEqual(['b']);
  });
});

describe('Recently deleted', () => {
  test('lists the last deleted first, with its place and its days left, whatever the clock says', () => {
    const { rows, put } = twoProjects();
    put('record', 'a', aRecord({ buildingId: 'hall' }), { deletedAt: day(10) });
    put('project', 'ridge', aProject(), { deletedAt: day(2) });
    put('favorite', 'f', {}, { deletedAt: day(3) });
    const seenOn = (number) => recentlyDeleted(rows, Date.parse(day(number)));

    expect(seenOn(10).map(({ row, ancestors, daysLeft }) => [row.id, ids(ancestors), daysLeft])).toEqual([
      ['a', ['north', 'hall'], 30],
      ['ridge', [], 22],
    ]);
    expect(seenOn(400).map(({ daysLeft }) => daysLeft)).toEqual([0, 0]);
    expect(seenOn(-400).map(({ daysLeft }) => daysLeft)).toEqual([30, 30]);
  });

  test('names a row of any kind, without cutting a character in half', () => {
    expect(nameOf({ fields: { title: '', date: '2026-04-05' } })).toBe('2026-04-05');
    expect(nameOf({ fields: { caption: '' } })).toBe('');
    expect(nameOf({ fields: { quote: '𠀀'.repeat(500) } })).toBe(`${'𠀀'.repeat(119)}…`);
  });
});

describe('the gallery', () => {
  const galleryOf = (keys) => inGalleryOrder(keys.map((sortKey, at) => ({ id: `p${at}`, sortKey })));

  test('any moves give the order asked for, also where two devices chose the same key', () => {
    const keys = fc.array(fc.constantFrom(-1, 1, 1 + Number.EPSILON, 2, 2.5), { minLength: 1, maxLength: 7 });
    const property = fc.property(keys, fc.array(fc.tuple(fc.nat(), fc.nat())), (sortKeys, moves) => {
      let gallery = galleryOf(sortKeys);
      for (const move of moves) {
        const [from, to] = move.map((index) => index % gallery.length);
        const { id } = gallery[from];
        const wanted = ids(gallery).toSpliced(from, 1).toSpliced(to, 0, id);
        const changes = new Map(movePhoto(gallery, id, to).map((intent) => [intent.id, intent.fields]));
        gallery = inGalleryOrder(gallery.map((photo) => ({ ...photo, ...changes.get(photo.id) })));
        expect(ids(gallery)).toEqual(wanted);
      }
      expect(nextSortKey(gallery)).toBeGreaterThan(gallery.at(-1).sortKey);
    });
    fc.assert(property, { seed: 5 });
  });

  test('a move changes one photo', () => {
    expect(ids(movePhoto(galleryOf([1, 2, 3, 4]), 'p3', 1))).toEqual(['p3']);
  });
});
