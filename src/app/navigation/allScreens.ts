import {amcScreens} from '../../features/amc';
import {approvalsScreens} from '../../features/approvals';
import {auditScreens} from '../../features/audit';
import {branchesScreens} from '../../features/branches';
import {catalogScreens} from '../../features/catalog';
import {complaintsScreens} from '../../features/complaints';
import {correctionsScreens} from '../../features/corrections';
import {documentsScreens} from '../../features/documents';
import {helpScreens} from '../../features/help';
import {homeScreens} from '../../features/home';
import {importsScreens} from '../../features/imports';
import {inboxScreens} from '../../features/inbox';
import {invoicesScreens} from '../../features/invoices';
import {jobsScreens} from '../../features/jobs';
import {newsScreens} from '../../features/news';
import {payoutsScreens} from '../../features/payouts';
import {profileScreens} from '../../features/profile';
import {pumpsScreens} from '../../features/pumps';
import {reportsScreens} from '../../features/reports';
import {rewardsScreens} from '../../features/rewards';
import {salesScreens} from '../../features/sales';
import {scanScreens} from '../../features/scan';
import {settingsScreens} from '../../features/settings';
import {sparesScreens} from '../../features/spares';
import {statementsScreens} from '../../features/statements';
import {stockScreens} from '../../features/stock';
import {syncScreens} from '../../features/sync';
import {usersScreens} from '../../features/users';
import {warrantyScreens} from '../../features/warranty';
import type {ScreenRoutes} from '../../shared';

export const ALL_SCREENS: ScreenRoutes = {
  ...amcScreens,
  ...approvalsScreens,
  ...auditScreens,
  ...branchesScreens,
  ...catalogScreens,
  ...complaintsScreens,
  ...correctionsScreens,
  ...documentsScreens,
  ...helpScreens,
  ...homeScreens,
  ...importsScreens,
  ...inboxScreens,
  ...invoicesScreens,
  ...jobsScreens,
  ...newsScreens,
  ...payoutsScreens,
  ...profileScreens,
  ...pumpsScreens,
  ...reportsScreens,
  ...rewardsScreens,
  ...salesScreens,
  ...scanScreens,
  ...settingsScreens,
  ...sparesScreens,
  ...statementsScreens,
  ...stockScreens,
  ...syncScreens,
  ...usersScreens,
  ...warrantyScreens,
};
