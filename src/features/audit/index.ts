export {auditScreens} from './audit.screens';
