import type { Feature } from '../core/feature';
import { deleteAccountHandler, finishAccountDeletionsSchedule } from './deleteAccount';
import { exportMyDataHandler } from './exportMyData';
import { previewDeletionHandler } from './previewDeletion';
import { updateProfileHandler } from './updateProfile';

export const profileFeature: Feature = {
  callables: [updateProfileHandler, exportMyDataHandler, previewDeletionHandler, deleteAccountHandler],
  schedules: [finishAccountDeletionsSchedule],
};
