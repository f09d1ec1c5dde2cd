import type { Feature } from '../core/feature';
import { createModuleHandler, duplicateModuleHandler } from './createModule';
import { archiveModuleHandler, deleteModuleHandler, restoreModuleHandler } from './moduleLifecycle';
import { publishModuleHandler } from './publishModule';
import { refreshModuleSummaryHandler } from './refreshModuleSummary';
import { transferDraftOwnershipHandler } from './transferDraftOwnership';

export const modulesFeature: Feature = {
  callables: [
    archiveModuleHandler,
    createModuleHandler,
    deleteModuleHandler,
    duplicateModuleHandler,
    publishModuleHandler,
    refreshModuleSummaryHandler,
    restoreModuleHandler,
    transferDraftOwnershipHandler,
  ],
};
