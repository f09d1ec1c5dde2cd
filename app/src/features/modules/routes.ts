import type { Screens } from '../../navigation/types';
import { ModuleDetailScreen } from './ModuleDetailScreen';
import { ModuleEditorScreen } from './ModuleEditorScreen';

export type ModulesRoutes = {
  ModuleEditor: { moduleId: string };
  ModuleDetail: { moduleId: string };
};

export const modulesScreens: Screens<ModulesRoutes> = {
  ModuleEditor: ModuleEditorScreen,
  ModuleDetail: ModuleDetailScreen,
};
