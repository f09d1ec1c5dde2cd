import type { Feature } from '../core/feature';
import { createAssignmentHandler, endAssignmentHandler, updateAssignmentHandler } from './assignmentHandlers';
import { getQuizResultsHandler } from './getQuizResults';

export const assignmentsFeature: Feature = {
  callables: [createAssignmentHandler, updateAssignmentHandler, endAssignmentHandler, getQuizResultsHandler],
};
