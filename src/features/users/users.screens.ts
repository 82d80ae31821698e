import type {ScreenRoutes} from '../../shared';
import {UserFormScreen} from './screens/UserFormScreen';
import {UserScreen} from './screens/UserScreen';
import {UsersScreen} from './screens/UsersScreen';

declare global {
  interface ScreenParams {
    Users: {role?: string; active?: string};
    User: {id: string};
    UserForm: {id?: string; role?: string};
  }
}

export const usersScreens = {
  Users: {
    path: 'admin/users',
    permission: 'administer',
    component: UsersScreen,
  },
  User: {
    path: 'admin/users/:id',
    permission: 'administer',
    component: UserScreen,
  },
  UserForm: {
    path: 'admin/user/:id?',
    permission: 'administer',
    component: UserFormScreen,
  },
} satisfies ScreenRoutes;
