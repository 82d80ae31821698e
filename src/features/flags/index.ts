export {FlagCard} from './components/FlagCard';
export {FlagReview} from './components/FlagReview';
