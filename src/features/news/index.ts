export {newsScreens} from './news.screens';
