import type { Feature } from '../core/feature';
import { createCrewHandler, renameCrewHandler } from './crews';
import { createSitePosterHandler } from './createSitePoster';
import { createJobRoleHandler, renameJobRoleHandler } from './jobRoles';
import { joinSiteHandler } from './joinSite';
import { lookUpSiteCodeHandler } from './lookUpSiteCode';
import { createOrganisationHandler, updateOrganisationHandler } from './organisations';
import { setArchivedHandler } from './setArchived';
import { createSiteHandler, regenerateSiteCodeHandler, updateSiteHandler } from './sites';

export const organisationFeature: Feature = {
  callables: [
    createOrganisationHandler,
    updateOrganisationHandler,
    createSiteHandler,
    updateSiteHandler,
    regenerateSiteCodeHandler,
    createSitePosterHandler,
    createCrewHandler,
    renameCrewHandler,
    createJobRoleHandler,
    renameJobRoleHandler,
    setArchivedHandler,
    lookUpSiteCodeHandler,
    joinSiteHandler,
  ],
};
