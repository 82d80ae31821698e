export {correctionsScreens} from './corrections.screens';
