export {warrantyScreens} from './warranty.screens';
