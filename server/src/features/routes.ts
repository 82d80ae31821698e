import type {FastifyInstance} from 'fastify';
import {amcRoutes} from './amc/amc.routes';
import {registerApprovalRoutes} from './approvals/approvals.routes';
import {auditRoutes} from './audit/audit.routes';
import {authRoutes} from './auth/auth.routes';
import {branchesRoutes} from './branches/branches.routes';
import {catalogRoutes} from './catalog/catalog.routes';
import {registerComplaintRoutes} from './complaints/complaints.routes';
import {correctionsRoutes} from './corrections/corrections.routes';
import {registerDocumentRoutes} from './documents/documents.routes';
import {registerExportRoutes} from './exports/exports.routes';
import {flagsRoutes} from './flags/flags.routes';
import {helpRoutes} from './help/help.routes';
import {homeRoutes} from './home/home.routes';
import {registerImportRoutes} from './imports/imports.routes';
import {inboxRoutes} from './inbox/inbox.routes';
import {registerInvoiceRoutes} from './invoices/invoices.routes';
import {registerJobRoutes} from './jobs/jobs.routes';
import {mediaRoutes} from './media/media.routes';
import {newsRoutes} from './news/news.routes';
import {payoutsRoutes} from './payouts/payouts.routes';
import {profileRoutes} from './profile/profile.routes';
import {pumpsRoutes} from './pumps/pumps.routes';
import {registerReportRoutes} from './reports/reports.routes';
import {rewardsRoutes} from './rewards/rewards.routes';
import {salesRoutes} from './sales/sales.routes';
import {settingsRoutes} from './settings/settings.routes';
import {registerSparesRoutes} from './spares/spares.routes';
import {statementsRoutes} from './statements/statements.routes';
import {stockRoutes} from './stock/stock.routes';
import {usersRoutes} from './users/users.routes';
import {warrantyRoutes} from './warranty/warranty.routes';

export const FEATURE_ROUTES: ((app: FastifyInstance) => void)[] = [
  amcRoutes,
  registerApprovalRoutes,
  auditRoutes,
  authRoutes,
  branchesRoutes,
  catalogRoutes,
  registerComplaintRoutes,
  correctionsRoutes,
  registerDocumentRoutes,
  registerExportRoutes,
  flagsRoutes,
  helpRoutes,
  homeRoutes,
  registerImportRoutes,
  inboxRoutes,
  registerInvoiceRoutes,
  registerJobRoutes,
  mediaRoutes,
  newsRoutes,
  payoutsRoutes,
  profileRoutes,
  pumpsRoutes,
  registerReportRoutes,
  rewardsRoutes,
  salesRoutes,
  settingsRoutes,
  registerSparesRoutes,
  statementsRoutes,
  stockRoutes,
  usersRoutes,
  warrantyRoutes,
];
