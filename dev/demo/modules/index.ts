import path from 'node:path';

import { ROOT_DIRECTORY } from '../../stack/paths';
import type { DemoModule } from '../demoModule';
import { chemicalSafety } from './chemicalSafety';
import { fireAndEvacuation } from './fireAndEvacuation';
import { manualHandling } from './manualHandling';
import { addTranslation, buildDraftFromOutline } from './moduleOutline';
import { siteInduction } from './siteInduction';
import { siteInductionInArabic, siteInductionInVietnamese } from './siteInductionTranslations';
import { workingAtHeights } from './workingAtHeights';

export const LADDER_VIDEO_PATH = path.join(ROOT_DIRECTORY, 'dev/demo/modules/ladder.mp4');

export const siteInductionModule: DemoModule = {
  buildContent() {
    const content = addTranslation(buildDraftFromOutline(siteInduction), 'vi', siteInductionInVietnamese);
    return addTranslation(content, 'ar', siteInductionInArabic);
  },
};

export const workingAtHeightsModule: DemoModule = {
  buildContent: async (uploadFile) =>
    buildDraftFromOutline(workingAtHeights, {
      'ladder-angle': await uploadFile(LADDER_VIDEO_PATH, 'video/mp4'),
    }),
};

/** Model-written sample content. The order decides each module's assignment in `seedTraining`. */
export const DEMO_MODULES: DemoModule[] = [
  siteInductionModule,
  workingAtHeightsModule,
  ...[manualHandling, fireAndEvacuation, chemicalSafety].map((outline) => ({
    buildContent: () => buildDraftFromOutline(outline),
  })),
];
