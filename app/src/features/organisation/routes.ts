import type { Screens } from '../../navigation/types';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { EditOrganisationScreen } from './EditOrganisationScreen';
import { SiteDetailScreen } from './SiteDetailScreen';
import { SiteFormScreen } from './SiteFormScreen';

export type OrganisationRoutes = {
  CreateOrganisation: undefined;
  EditOrganisation: undefined;
  SiteForm: { siteId?: string } | undefined;
  SiteDetail: { siteId: string };
};

export const organisationScreens: Screens<OrganisationRoutes> = {
  CreateOrganisation: () => CreateOrganisationScreen,
  EditOrganisation: () => EditOrganisationScreen,
  SiteForm: () => SiteFormScreen,
  SiteDetail: () => SiteDetailScreen,
};
