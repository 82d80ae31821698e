import type {NoParams, ScreenRoutes} from '../../shared';
import {BranchFormScreen} from './screens/BranchFormScreen';
import {BranchesScreen} from './screens/BranchesScreen';

declare global {
  interface ScreenParams {
    Branches: NoParams;
    BranchForm: {id?: string};
  }
}

export const branchesScreens = {
  Branches: {
    path: 'admin/branches',
    permission: 'administer',
    component: BranchesScreen,
  },
  BranchForm: {
    path: 'admin/branch/:id?',
    permission: 'administer',
    component: BranchFormScreen,
  },
} satisfies ScreenRoutes;
