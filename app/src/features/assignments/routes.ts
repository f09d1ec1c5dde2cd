import type { Screens } from '../../navigation/types';
import { AssignmentDetailScreen } from './AssignmentDetailScreen';
import { AssignmentFormScreen } from './AssignmentFormScreen';

export type AssignmentsRoutes = {
  AssignmentForm: { moduleId?: string; siteId?: string; assignmentId?: string } | undefined;
  AssignmentDetail: { assignmentId: string };
};

export const assignmentsScreens: Screens<AssignmentsRoutes> = {
  AssignmentForm: () => AssignmentFormScreen,
  AssignmentDetail: () => AssignmentDetailScreen,
};
