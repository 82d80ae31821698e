export {payoutsScreens} from './payouts.screens';
