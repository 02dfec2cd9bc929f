import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type SurveyParams = {
  Measure: { buildingId?: string } | undefined;
  Stakeout: { buildingId?: string } | undefined;
  Record: { id: string };
  WalkToPoint: { id: string; pointId: string };
  TwoPointFacing: { buildingId: string; recordId?: string };
};

export const survey: AppFeature<SurveyParams> = {
  screens: {
    Measure: { path: 'measure', component: part('MeasureScreen') },
    Stakeout: { path: 'stake-out', component: part('StakeoutScreen') },
    Record: { path: 'records/:id', component: part('RecordScreen') },
    WalkToPoint: { path: 'records/:id/points/:pointId', component: part('WalkToPointScreen') },
    TwoPointFacing: { path: 'buildings/:buildingId/facing', component: part('TwoPointFacingScreen') },
  },
  entries: [
    { place: 'home', order: 10, icon: 'flag', label: 'survey:types.stakeout', route: 'Stakeout' },
    { place: 'building', order: 10, icon: 'flag', label: 'survey:types.stakeout', route: 'Stakeout' },
    { place: 'building', order: 20, icon: 'navigate', label: 'survey:facing.entry', route: 'TwoPointFacing' },
  ],
  rowViews: [
    {
      kind: 'record',
      order: 10,
      title: 'survey:record.section',
      Row: part('RecordRow'),
      route: 'Record',
      add: { label: 'survey:measure.title', route: 'Measure' },
    },
  ],
};
