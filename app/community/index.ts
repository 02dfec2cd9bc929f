import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part, staffPart } from '../navigation/parts';

export type CommunityParams = {
  Post: { id: string };
  NewPost: undefined;
  BlockedAuthors: undefined;
  StaffReview: undefined;
};

const label = phrase('community', 'title');

export const community: AppFeature<CommunityParams> = {
  screens: {
    Post: { path: 'community/posts/:id', component: part('PostScreen') },
    NewPost: { path: 'community/new', component: part('NewPostScreen') },
    BlockedAuthors: { path: 'community/blocked', component: part('BlockedScreen') },
    StaffReview: { path: 'staff/reports', component: staffPart('ReviewScreen') },
  },
  tab: { name: 'Community', path: 'community', icon: 'people', label, component: part('FeedScreen') },
  entries: [
    { place: 'home', order: 70, icon: 'people', label, route: 'Community' },
    {
      place: 'me',
      order: 40,
      icon: 'ban',
      label: phrase('community', 'blocked.title'),
      hint: phrase('community', 'blocked.hint'),
      route: 'BlockedAuthors',
    },
    {
      place: 'staff',
      order: 60,
      icon: 'flag',
      label: phrase('community', 'review.title'),
      hint: phrase('community', 'review.hint'),
      route: 'StaffReview',
      Badge: staffPart('ReviewBadge'),
    },
  ],
  StaffFigures: staffPart('ReviewFigure'),
};
