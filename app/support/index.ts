import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part, staffPart } from '../navigation/parts';
import { UnreadBadge } from './UnreadBadge';

export type SupportParams = {
  Support: undefined;
  /** With a user's id it opens that user's thread. */
  StaffSupport: { userId?: string } | undefined;
};

const entry = {
  icon: 'chatbubbles',
  label: phrase('support', 'title'),
  route: 'Support',
  Badge: UnreadBadge,
} as const;

export const support: AppFeature<SupportParams> = {
  screens: {
    Support: { path: 'support', component: part('SupportScreen') },
    StaffSupport: { path: 'staff/support/:userId?', component: staffPart('ConsoleScreen') },
  },
  entries: [
    { ...entry, place: 'home', order: 80 },
    { ...entry, place: 'me', order: 30, hint: phrase('support', 'hint') },
    {
      place: 'staff',
      order: 50,
      icon: 'headset',
      label: phrase('support', 'console.title'),
      hint: phrase('support', 'console.hint'),
      route: 'StaffSupport',
      Badge: staffPart('WaitingBadge'),
    },
  ],
  StaffFigures: staffPart('WaitingFigure'),
};
