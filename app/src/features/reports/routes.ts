import type { Screens } from '../../navigation/types';
import { ReportPreviewScreen } from './ReportPreviewScreen';

export type ReportsRoutes = {
  ReportPreview: undefined;
};

export const reportsScreens: Screens<ReportsRoutes> = {
  ReportPreview: ReportPreviewScreen,
};
