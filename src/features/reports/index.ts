export {reportsScreens} from './reports.screens';
