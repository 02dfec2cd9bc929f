import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type StudyPlace = { projectId?: string; buildingId?: string };

export type StudyParams = {
  Reference: (StudyPlace & { school?: string }) | undefined;
  Chart: { id: string };
  ChartInputs: { id: string };
  DateSelection: StudyPlace | undefined;
  ChosenDate: { id: string };
  ChosenDateInputs: { id: string };
  Glossary: undefined;
};

const reference = { icon: 'grid', label: phrase('study', 'reference.short'), route: 'Reference' } as const;
const dates = { icon: 'calendar', label: phrase('study', 'dates.title'), route: 'DateSelection' } as const;

export const study: AppFeature<StudyParams> = {
  screens: {
    Reference: { path: 'reference/:school?', component: part('ReferenceScreen') },
    Chart: { path: 'charts/:id', component: part('ChartScreen') },
    ChartInputs: { path: 'charts/:id/inputs', component: part('ChartInputsScreen') },
    DateSelection: { path: 'dates', component: part('DateSelectionScreen') },
    ChosenDate: { path: 'dates/:id', component: part('ChosenDateScreen') },
    ChosenDateInputs: { path: 'dates/:id/inputs', component: part('ChosenDateInputsScreen') },
    Glossary: { path: 'glossary', component: part('GlossaryScreen') },
  },
  tab: {
    name: 'Study',
    path: 'study',
    icon: 'book',
    label: phrase('study', 'title'),
    component: part('StudyScreen'),
  },
  entries: [
    { ...reference, place: 'home', order: 20 },
    { ...reference, place: 'building', order: 40 },
    {
      ...reference,
      place: 'study',
      order: 10,
      label: phrase('study', 'reference.title'),
      hint: phrase('study', 'reference.hint'),
    },
    { ...dates, place: 'study', order: 20, hint: phrase('study', 'dates.hint') },
    { ...dates, place: 'building', order: 45 },
    {
      place: 'study',
      order: 40,
      icon: 'language',
      label: phrase('study', 'glossary.title'),
      hint: phrase('study', 'glossary.hint'),
      route: 'Glossary',
    },
  ],
  rowViews: [
    {
      kind: 'chart',
      order: 60,
      title: phrase('study', 'record.charts'),
      Row: part('ChartRow'),
      route: 'Chart',
      add: { label: phrase('study', 'record.new_chart'), route: 'Reference' },
    },
    {
      kind: 'chosenDate',
      order: 70,
      title: phrase('study', 'record.dates'),
      Row: part('ChosenDateRow'),
      route: 'ChosenDate',
      add: { label: phrase('study', 'record.new_date'), route: 'DateSelection' },
    },
  ],
};
