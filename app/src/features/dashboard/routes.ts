import type { WorkerFilter } from '@lanyard/domain/dashboard/workerList';
import type { Scope } from '@lanyard/domain/dashboard/workerStatus';
import type { Screens } from '../../navigation/types';
import { QuizResultsScreen } from './QuizResultsScreen';
import { WorkerListScreen } from './WorkerListScreen';

export type DashboardRoutes = {
  QuizResults: { moduleId: string };
  WorkerList: { scope: Scope; filter: WorkerFilter };
};

export const dashboardScreens: Screens<DashboardRoutes> = {
  QuizResults: () => QuizResultsScreen,
  WorkerList: () => WorkerListScreen,
};
