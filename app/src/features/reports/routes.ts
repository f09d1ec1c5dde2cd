import type { Screens } from '../../navigation/types';
import { ReportPreviewScreen } from './ReportPreviewScreen';

export type ReportsRoutes = {
  /** `path` is a downloaded PDF. */
  ReportPreview: { path: string; title: string };
};

export const reportsScreens: Screens<ReportsRoutes> = {
  ReportPreview: () => ReportPreviewScreen,
};
