import type { Screens } from '../../navigation/types';
import { PlayerScreen } from './PlayerScreen';

export type PlayerRoutes = {
  Player: { moduleVersionId: string; siteId?: string; isReview?: boolean };
};

export const playerScreens: Screens<PlayerRoutes> = {
  Player: PlayerScreen,
};
