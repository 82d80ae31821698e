export {SerialScanner} from './components/SerialScanner';
export {scanScreens} from './scan.screens';
