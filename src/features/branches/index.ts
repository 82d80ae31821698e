export {branchesScreens} from './branches.screens';
export {branchLookup} from './branchLookup';
