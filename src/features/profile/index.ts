export {profileScreens} from './profile.screens';
