export {invoicesScreens} from './invoices.screens';
