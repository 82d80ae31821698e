export {scanScreens} from './scan.screens';
