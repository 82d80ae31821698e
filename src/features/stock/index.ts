export {stockScreens} from './stock.screens';
