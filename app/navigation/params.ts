import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AccountParams } from '../account';
import type { ClassicsParams } from '../classics';
import type { CommunityParams } from '../community';
import type { CompassParams } from '../compass';
import type { ExportParams } from '../export';
import type { FloorplanParams } from '../floorplan';
import type { MapParams } from '../map';
import type { MembershipParams } from '../membership';
import type { ProjectsParams } from '../projects';
import type { RtkParams } from '../rtk';
import type { ShopParams } from '../shop';
import type { StaffParams } from '../staff';
import type { StudyParams } from '../study';
import type { SupportParams } from '../support';
import type { SurveyParams } from '../survey';
import type { SyncParams } from '../sync';

export type TabName = 'Home' | 'Projects' | 'Study' | 'Community' | 'Me';
export type TabParams = Record<TabName, undefined>;

export type RootParams = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Missing: undefined;
} & AccountParams &
  ClassicsParams &
  CommunityParams &
  CompassParams &
  ExportParams &
  FloorplanParams &
  MapParams &
  MembershipParams &
  ProjectsParams &
  RtkParams &
  ShopParams &
  StaffParams &
  StudyParams &
  SupportParams &
  SurveyParams &
  SyncParams;

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootParams, Name>;
