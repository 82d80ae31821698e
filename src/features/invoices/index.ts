export {InvoiceCard} from './components/InvoiceCard';
export {InvoiceDetails} from './components/InvoiceDetails';
export {invoicesScreens} from './invoices.screens';
