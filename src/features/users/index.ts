export {userLookup} from './userLookup';
export {usersScreens} from './users.screens';
