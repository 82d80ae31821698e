export {approvalsScreens} from './approvals.screens';
