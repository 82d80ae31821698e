export {syncScreens} from './sync.screens';
