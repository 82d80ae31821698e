export {amcScreens} from './amc.screens';
