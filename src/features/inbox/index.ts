export {InboxBell} from './components/InboxBell';
export {useNotifier} from './hooks/useNotifier';
export {inboxScreens} from './inbox.screens';
