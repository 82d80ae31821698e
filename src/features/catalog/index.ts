export {catalogScreens} from './catalog.screens';
