import { expect, it } from 'vitest';
import { selectRequiredModules, type SiteModule } from './siteModules';

function buildSiteModule(
  moduleId: string,
  version: number,
  target: SiteModule['targets'][number],
): SiteModule {
  return {
    moduleId,
    moduleVersionId: `${moduleId}_v${version}`,
    version,
    title: { en: moduleId },
    sourceLanguage: 'en',
    pictureId: null,
    stepCount: 1,
    questionCount: 1,
    sizeBytes: 0,
    targets: [target],
  };
}

const modules = [
  buildSiteModule('induction', 1, { type: 'site', id: 'site1' }),
  buildSiteModule('heights', 1, { type: 'crew', id: 'crew1' }),
  buildSiteModule('induction', 2, { type: 'role', id: 'jobRole1' }),
];

function selectVersionIds(crewId: string | null, jobRoleId: string | null) {
  return selectRequiredModules(modules, { crewId, jobRoleId }).map(({ moduleVersionId }) => moduleVersionId);
}

it('selects only the modules of the site when the crew and job role are unknown', () => {
  expect(selectVersionIds(null, null)).toEqual(['induction_v1']);
});

it('adds the modules of the chosen crew', () => {
  expect(selectVersionIds('crew1', null)).toEqual(['induction_v1', 'heights_v1']);
});

it('selects a module that two targets require once, in the later version', () => {
  expect(selectVersionIds(null, 'jobRole1')).toEqual(['induction_v2']);
});
