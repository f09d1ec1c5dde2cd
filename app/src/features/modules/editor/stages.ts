import type { DraftLocation } from '@lanyard/domain/modules/publishChecks';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type { DraftSession } from '../draft/DraftSession';

export const STAGES = ['steps', 'quiz', 'translate', 'publish'] as const;

export type Stage = (typeof STAGES)[number];

export interface EditorLocation extends Pick<DraftLocation, 'itemId'> {
  stage: Stage;
}

export interface ItemStageProps {
  session: DraftSession;
  /** The item that is expanded at first. */
  initialItemId: string | null;
  /** Empty fields are marked as errors only once the admin has seen the publish checks. */
  showsMissingText: boolean;
  scrollRef: AnimatedRef<ScrollView>;
}
