export {statementsScreens} from './statements.screens';
