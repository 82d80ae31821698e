export {NewsFeed} from './components/NewsFeed';
export {newsScreens} from './news.screens';
