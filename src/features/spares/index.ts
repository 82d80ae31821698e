export {sparesScreens} from './spares.screens';
