import type { Screens } from '../../navigation/types';
import { ModuleDetailScreen } from './detail/ModuleDetailScreen';
import { ModuleEditorScreen } from './editor/ModuleEditorScreen';
import { ModulePreviewScreen } from './ModulePreviewScreen';
import { TranslationReviewScreen } from './translate/TranslationReviewScreen';

export type ModulesRoutes = {
  ModuleEditor: { moduleId: string };
  ModuleDetail: { moduleId: string };
  /** Plays `moduleVersionId`, or the draft when that is absent. */
  ModulePreview: { moduleId: string; moduleVersionId?: string };
  TranslationReview: { moduleId: string; language: string };
};

export const modulesScreens: Screens<ModulesRoutes> = {
  ModuleEditor: () => ModuleEditorScreen,
  ModuleDetail: () => ModuleDetailScreen,
  ModulePreview: () => ModulePreviewScreen,
  TranslationReview: () => TranslationReviewScreen,
};
