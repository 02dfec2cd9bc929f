import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { HomeScreen } from './HomeScreen';
import { Tools } from './Tools';

export const home: AppFeature = {
  screens: {},
  tab: { name: 'Home', path: '', icon: 'home', label: phrase('common', 'home'), component: HomeScreen },
  homePart: { order: 50, Part: Tools },
};
