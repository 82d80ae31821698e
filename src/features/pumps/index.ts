export {pumpsScreens} from './pumps.screens';
