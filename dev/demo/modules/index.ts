import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import type { DemoModule } from '../demoModule';

export const DEMO_MODULES: DemoModule[] = ['Site induction', 'Heights', 'Manual handling', 'Forklifts'].map(
  (title) => ({ buildContent: () => buildDraftContent({ title }) }),
);
