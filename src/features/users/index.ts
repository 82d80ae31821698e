export {usersScreens} from './users.screens';
