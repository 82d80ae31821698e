export {importsScreens} from './imports.screens';
