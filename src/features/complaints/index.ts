export {complaintsScreens} from './complaints.screens';
