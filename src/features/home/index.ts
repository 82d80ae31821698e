export {homeScreens} from './home.screens';
