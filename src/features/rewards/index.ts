export {RedemptionCard} from './components/RedemptionCard';
export {RedemptionReview} from './components/RedemptionReview';
export {rewardsScreens} from './rewards.screens';
