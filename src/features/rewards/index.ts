export {rewardsScreens} from './rewards.screens';
