export {helpScreens} from './help.screens';
