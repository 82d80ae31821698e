import {amcErrors} from '../features/amc/amc.errors';
import {authErrors} from '../features/auth/auth.errors';
import {branchesErrors} from '../features/branches/branches.errors';
import {catalogErrors} from '../features/catalog/catalog.errors';
import {complaintsErrors} from '../features/complaints/complaints.errors';
import {correctionsErrors} from '../features/corrections/corrections.errors';
import {documentsErrors} from '../features/documents/documents.errors';
import {exportsErrors} from '../features/exports/exports.errors';
import {importsErrors} from '../features/imports/imports.errors';
import {invoicesErrors} from '../features/invoices/invoices.errors';
import {jobsErrors} from '../features/jobs/jobs.errors';
import {mediaErrors} from '../features/media/media.errors';
import {payoutsErrors} from '../features/payouts/payouts.errors';
import {pumpsErrors} from '../features/pumps/pumps.errors';
import {reportsErrors} from '../features/reports/reports.errors';
import {rewardsErrors} from '../features/rewards/rewards.errors';
import {salesErrors} from '../features/sales/sales.errors';
import {settingsErrors} from '../features/settings/settings.errors';
import {sparesErrors} from '../features/spares/spares.errors';
import {statementsErrors} from '../features/statements/statements.errors';
import {syncErrors} from '../features/sync/sync.errors';
import {usersErrors} from '../features/users/users.errors';
import {fieldErrors} from './field.errors';
import {requestErrors} from './request.errors';

export const ERRORS = {
  ...requestErrors,
  ...fieldErrors,
  ...amcErrors,
  ...authErrors,
  ...branchesErrors,
  ...catalogErrors,
  ...complaintsErrors,
  ...correctionsErrors,
  ...documentsErrors,
  ...exportsErrors,
  ...importsErrors,
  ...invoicesErrors,
  ...jobsErrors,
  ...mediaErrors,
  ...payoutsErrors,
  ...pumpsErrors,
  ...reportsErrors,
  ...rewardsErrors,
  ...salesErrors,
  ...settingsErrors,
  ...sparesErrors,
  ...statementsErrors,
  ...syncErrors,
  ...usersErrors,
};

export type ErrorCode = keyof typeof ERRORS;
