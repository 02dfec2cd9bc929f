import type { Measurement, SurveyPoint } from '@/src/contract/survey';
import { withAxisOrigin } from './origin';
import type { Site } from './site';

export interface SavedPoint {
  point: SurveyPoint;
  /** Its record and building, to tell it from others of its name. */
  where?: string;
}

export const isCaptured = (point: SurveyPoint): boolean => !point.construction;

/** Every point of a site, the newest record's first. One that later became the origin of an axis is listed once. */
export function savedPointsIn({ buildings }: Site): SavedPoint[] {
  const listed = new Set<string>();
  return buildings
    .flatMap(({ building, records }) =>
      records.map((record) => ({ record, where: `${record.name} · ${building.name}` })),
    )
    .sort((a, b) => Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt))
    .map(({ record, where }) => {
      const fresh = withAxisOrigin(record).filter(({ id }) => !listed.has(id));
      for (const { id } of fresh) listed.add(id);
      return fresh.map((point) => ({ point, where }));
    })
    .reverse()
    .flat();
}

/** The first two captured points of the last record, reaching into earlier ones if it has fewer. */
export function suggestedPair(records: readonly Measurement[]): [SurveyPoint, SurveyPoint] | null {
  const [from, to] = [...records].reverse().flatMap(withAxisOrigin).filter(isCaptured);
  return from && to ? [from, to] : null;
}
