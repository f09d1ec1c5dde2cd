import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AssignmentsRoutes } from '../features/assignments/routes';
import type { DashboardRoutes } from '../features/dashboard/routes';
import type { DocumentsRoutes } from '../features/documents/routes';
import type { ModulesRoutes } from '../features/modules/routes';
import type { OrganisationRoutes } from '../features/organisation/routes';
import type { PassportRoutes } from '../features/passport/routes';
import type { PeopleRoutes } from '../features/people/routes';
import type { PlayerRoutes } from '../features/player/routes';
import type { ProfileRoutes } from '../features/profile/routes';
import type { RecordsRoutes } from '../features/records/routes';
import type { ReportsRoutes } from '../features/reports/routes';
import type { ScanRoutes } from '../features/scan/routes';
import type { SsoRoutes } from '../features/sso/routes';
import type { TrainingRoutes } from '../features/training/routes';

export type WorkerTabName = 'MyTraining' | 'Scan' | 'Passport' | 'Profile';
export type AdminTabName = 'Dashboard' | 'Modules' | 'Assignments' | 'Reports' | 'Organisation';

export type WorkerTabParamList = Record<WorkerTabName, undefined>;
export type AdminTabParamList = Record<AdminTabName, undefined>;

export type RootStackParamList = {
  Welcome: undefined;
  WorkerTabs: NavigatorScreenParams<WorkerTabParamList> | undefined;
  AdminTabs: NavigatorScreenParams<AdminTabParamList> | undefined;
} & AssignmentsRoutes &
  DashboardRoutes &
  DocumentsRoutes &
  ModulesRoutes &
  OrganisationRoutes &
  PassportRoutes &
  PeopleRoutes &
  PlayerRoutes &
  ProfileRoutes &
  RecordsRoutes &
  ReportsRoutes &
  ScanRoutes &
  SsoRoutes &
  TrainingRoutes;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** Returns the component of each route. Metro inlines imports, so a screen's code runs when it first opens. */
export type Screens<Routes> = {
  [Name in keyof Routes & keyof RootStackParamList]: () => ComponentType<RootScreenProps<Name>>;
};

declare global {
  // React Navigation reads the type of `useNavigation` from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
