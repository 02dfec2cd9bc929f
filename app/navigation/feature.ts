import { lazy, type ComponentType } from 'react';
import type { IconName } from '@/src/components/ui/Icon';
import type { RowKind } from '@/src/contract/rows';
import { notLoaded } from '@/src/domain/errors';
import type { Phrase } from '@/src/services/language/translator';
import type { RouteName, ScreenProps, TabName } from './params';

export interface ScreenSpec<Props> {
  /** The address on the web. Parameters that it does not name go in the query, so all of them are strings. */
  path: string;
  component: ComponentType<Props>;
}

export interface TabSpec extends ScreenSpec<object> {
  name: TabName;
  icon: IconName;
  label: Phrase;
}

/** A way into a feature from a screen that another feature owns. */
export interface Entry {
  /** `project` entries open their route with `projectId`, and `building` entries with `buildingId`. */
  place: 'home' | 'study' | 'me' | 'staff' | 'project' | 'building';
  order: number;
  icon: IconName;
  label: Phrase;
  hint?: Phrase;
  route: RouteName | TabName;
  staffOnly?: boolean;
  /** Something live to show with it, such as an unread count. */
  Badge?: ComponentType;
}

export interface RowProps {
  id: string;
  onPress(): void;
}

/** How the project centre lists and opens one kind of row. */
export interface RowView {
  kind: RowKind;
  order: number;
  /** The heading of its section. */
  title: Phrase;
  Row: ComponentType<RowProps>;
  /** Opened with `id`. */
  route: RouteName;
  /** The dashed row. Its route is opened with the parent's `projectId` or `buildingId`. */
  add: { label: Phrase; route: RouteName };
}

/** What one feature adds to the app. */
export interface AppFeature<Params = object> {
  screens: { [Name in keyof Params & RouteName]: ScreenSpec<ScreenProps<Name>> };
  tab?: TabSpec;
  entries?: Entry[];
  rowViews?: RowView[];
  /** A card on Home. The tool grid has order 50. */
  homePart?: { order: number; Part: ComponentType };
  /** `Figure` tiles for the top of the back office. */
  StaffFigures?: ComponentType;
  /** Drawn above everything while someone is signed in. */
  Overlay?: ComponentType;
}

/** Components from one module that the web fetches on first use. */
export function lazyFrom<Module>(
  load: () => Promise<Module>,
): <Name extends keyof Module>(name: Name) => Module[Name] {
  return <Name extends keyof Module>(name: Name) =>
    lazy(() =>
      load().then((module) => ({ default: module[name] as ComponentType }), notLoaded),
    ) as Module[Name];
}
