import type { Screens } from '../../navigation/types';
import { PlayerScreen } from './PlayerScreen';

export type PlayerRoutes = {
  /** With `isReview` nothing is recorded, and `language` replaces the user's preferred language. */
  Player: { moduleVersionId: string; siteId?: string; isReview?: boolean; language?: string };
};

export const playerScreens: Screens<PlayerRoutes> = {
  Player: () => PlayerScreen,
};
