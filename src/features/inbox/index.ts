export {inboxScreens} from './inbox.screens';
