export {SaleFields} from './components/SaleFields';
export {salesScreens} from './sales.screens';
