export {helpScreens} from './help.screens';
export {useHelpPrefetch} from './hooks/useHelpPrefetch';
