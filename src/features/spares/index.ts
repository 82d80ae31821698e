export {SpareOrderCard} from './components/SpareOrderCard';
export {SpareOrderReview} from './components/SpareOrderReview';
export {sparesScreens} from './spares.screens';
