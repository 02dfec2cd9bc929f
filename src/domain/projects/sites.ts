import { recordsOf, type Site } from '../survey/site';

/** Rows and lists keep their identity until they change, so this reads no record. */
export function isSameSite(a: Site, b: Site): boolean {
  return (
    a.project === b.project &&
    a.buildings.length === b.buildings.length &&
    a.buildings.every(({ building, records, readings }, at) => {
      const other = b.buildings[at];
      return building === other?.building && records === other.records && readings === other.readings;
    })
  );
}

/** An even sample of a site's records that holds about `mostPoints` points: enough for a small picture of it. */
export function sampleOf(site: Site, mostPoints: number): Site {
  const points = recordsOf(site).reduce((sum, record) => sum + record.points.length, 0);
  if (points <= mostPoints) return site;
  const step = Math.ceil(points / mostPoints);
  const buildings = site.buildings.map((part) => ({
    ...part,
    records: part.records.filter((_record, at) => at % step === 0),
  }));
  return { ...site, buildings };
}
