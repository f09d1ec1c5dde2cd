import { assignmentsScreens } from '../features/assignments/routes';
import { dashboardScreens } from '../features/dashboard/routes';
import { documentsScreens } from '../features/documents/routes';
import { modulesScreens } from '../features/modules/routes';
import { organisationScreens } from '../features/organisation/routes';
import { passportScreens } from '../features/passport/routes';
import { peopleScreens } from '../features/people/routes';
import { playerScreens } from '../features/player/routes';
import { profileScreens } from '../features/profile/routes';
import { recordsScreens } from '../features/records/routes';
import { reportsScreens } from '../features/reports/routes';
import { scanScreens } from '../features/scan/routes';
import { ssoScreens } from '../features/sso/routes';
import { trainingScreens } from '../features/training/routes';

export const FEATURE_SCREENS = {
  ...assignmentsScreens,
  ...dashboardScreens,
  ...documentsScreens,
  ...modulesScreens,
  ...organisationScreens,
  ...passportScreens,
  ...peopleScreens,
  ...playerScreens,
  ...profileScreens,
  ...recordsScreens,
  ...reportsScreens,
  ...scanScreens,
  ...ssoScreens,
  ...trainingScreens,
};
