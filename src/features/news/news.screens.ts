import type {NoParams, ScreenRoutes} from '../../shared';
import {NewsDeskScreen} from './screens/NewsDeskScreen';
import {NewsFormScreen} from './screens/NewsFormScreen';
import {NewsPostScreen} from './screens/NewsPostScreen';
import {NewsScreen} from './screens/NewsScreen';

declare global {
  interface ScreenParams {
    News: NoParams;
    NewsPost: {id: string};
    NewsDesk: NoParams;
    NewsForm: {id?: string};
  }
}

export const newsScreens = {
  News: {path: 'news', permission: 'signedIn', component: NewsScreen},
  NewsPost: {
    path: 'news/:id',
    permission: 'signedIn',
    component: NewsPostScreen,
  },
  NewsDesk: {
    path: 'admin/news',
    permission: 'administer',
    component: NewsDeskScreen,
  },
  NewsForm: {
    path: 'admin/news-post/:id?',
    permission: 'administer',
    component: NewsFormScreen,
  },
} satisfies ScreenRoutes;
