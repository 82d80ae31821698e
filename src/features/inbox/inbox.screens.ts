import type {NoParams, ScreenRoutes} from '../../shared';
import {InboxScreen} from './screens/InboxScreen';

declare global {
  interface ScreenParams {
    Inbox: NoParams;
  }
}

export const inboxScreens = {
  Inbox: {path: 'inbox', permission: 'signedIn', component: InboxScreen},
} satisfies ScreenRoutes;
