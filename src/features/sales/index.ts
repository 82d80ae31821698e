export {salesScreens} from './sales.screens';
