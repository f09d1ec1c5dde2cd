import type { Screens } from '../../navigation/types';
import { NewModuleFromDocumentScreen } from './NewModuleFromDocumentScreen';

export type DocumentsRoutes = {
  NewModuleFromDocument: { moduleId?: string } | undefined;
};

export const documentsScreens: Screens<DocumentsRoutes> = {
  NewModuleFromDocument: () => NewModuleFromDocumentScreen,
};
