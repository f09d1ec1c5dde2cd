import type { Screens } from '../../navigation/types';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { SiteDetailScreen } from './SiteDetailScreen';
import { SiteFormScreen } from './SiteFormScreen';

export type OrganisationRoutes = {
  CreateOrganisation: undefined;
  SiteForm: { siteId?: string } | undefined;
  SiteDetail: { siteId: string };
};

export const organisationScreens: Screens<OrganisationRoutes> = {
  CreateOrganisation: CreateOrganisationScreen,
  SiteForm: SiteFormScreen,
  SiteDetail: SiteDetailScreen,
};
