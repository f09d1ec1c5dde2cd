import type { Screens } from '../../navigation/types';
import { QuizResultsScreen } from './QuizResultsScreen';

export type DashboardRoutes = {
  QuizResults: { moduleId: string };
};

export const dashboardScreens: Screens<DashboardRoutes> = {
  QuizResults: QuizResultsScreen,
};
