export {OpenImportButton} from './components/OpenImportButton';
export {importsScreens} from './imports.screens';
