export {documentsScreens} from './documents.screens';
