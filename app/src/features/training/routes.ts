import type { Screens } from '../../navigation/types';
import { PendingItemsScreen } from './PendingItemsScreen';

export type TrainingRoutes = {
  PendingItems: undefined;
};

export const trainingScreens: Screens<TrainingRoutes> = {
  PendingItems: () => PendingItemsScreen,
};
