import type {FastifyInstance} from 'fastify';
import {registerAmcRoutes} from './amc/amc.routes';
import {registerApprovalRoutes} from './approvals/approvals.routes';
import {registerAuditRoutes} from './audit/audit.routes';
import {registerAuthRoutes} from './auth/auth.routes';
import {branchesRoutes} from './branches/branches.routes';
import {registerCatalogRoutes} from './catalog/catalog.routes';
import {registerComplaintRoutes} from './complaints/complaints.routes';
import {registerCorrectionRoutes} from './corrections/corrections.routes';
import {registerDocumentRoutes} from './documents/documents.routes';
import {registerExportRoutes} from './exports/exports.routes';
import {flagsRoutes} from './flags/flags.routes';
import {helpRoutes} from './help/help.routes';
import {registerHomeRoutes} from './home/home.routes';
import {registerImportRoutes} from './imports/imports.routes';
import {registerInboxRoutes} from './inbox/inbox.routes';
import {registerInvoiceRoutes} from './invoices/invoices.routes';
import {registerJobRoutes} from './jobs/jobs.routes';
import {registerMediaRoutes} from './media/media.routes';
import {newsRoutes} from './news/news.routes';
import {payoutsRoutes} from './payouts/payouts.routes';
import {registerProfileRoutes} from './profile/profile.routes';
import {registerPumpRoutes} from './pumps/pumps.routes';
import {registerReportRoutes} from './reports/reports.routes';
import {rewardsRoutes} from './rewards/rewards.routes';
import {registerSaleRoutes} from './sales/sales.routes';
import {settingsRoutes} from './settings/settings.routes';
import {registerSparesRoutes} from './spares/spares.routes';
import {registerStatementRoutes} from './statements/statements.routes';
import {registerStockRoutes} from './stock/stock.routes';
import {usersRoutes} from './users/users.routes';
import {registerWarrantyRoutes} from './warranty/warranty.routes';

export const FEATURE_ROUTES: ((app: FastifyInstance) => void)[] = [
  registerAmcRoutes,
  registerApprovalRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  branchesRoutes,
  registerCatalogRoutes,
  registerComplaintRoutes,
  registerCorrectionRoutes,
  registerDocumentRoutes,
  registerExportRoutes,
  flagsRoutes,
  helpRoutes,
  registerHomeRoutes,
  registerImportRoutes,
  registerInboxRoutes,
  registerInvoiceRoutes,
  registerJobRoutes,
  registerMediaRoutes,
  newsRoutes,
  payoutsRoutes,
  registerProfileRoutes,
  registerPumpRoutes,
  registerReportRoutes,
  rewardsRoutes,
  registerSaleRoutes,
  settingsRoutes,
  registerSparesRoutes,
  registerStatementRoutes,
  registerStockRoutes,
  usersRoutes,
  registerWarrantyRoutes,
];
