import type {ScreenRoutes} from '../../shared';
import {InvoiceScreen} from './screens/InvoiceScreen';
import {InvoicesScreen} from './screens/InvoicesScreen';

declare global {
  interface ScreenParams {
    Invoices: {
      status?: string;
      ssId?: string;
      payer?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    Invoice: {id: string};
  }
}

export const invoicesScreens = {
  Invoices: {
    path: 'invoices',
    permission: 'readInvoices',
    component: InvoicesScreen,
  },
  Invoice: {
    path: 'invoices/:id',
    permission: 'readComplaints',
    component: InvoiceScreen,
  },
} satisfies ScreenRoutes;
