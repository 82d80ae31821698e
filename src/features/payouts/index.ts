export {BankPaymentSheet} from './components/BankPaymentSheet';
export {PayoutBadge} from './components/PayoutBadge';
export {payoutsScreens} from './payouts.screens';
export {formatPayment} from './payouts.utils';
