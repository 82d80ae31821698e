import type {ApprovalQueue} from '@pumpsetu/domain';
import type {ScreenRoutes} from '../../shared';
import {ApprovalReviewScreen} from './screens/ApprovalReviewScreen';
import {ApprovalsScreen} from './screens/ApprovalsScreen';

declare global {
  interface ScreenParams {
    Approvals: {queue?: ApprovalQueue; id?: string};
    ApprovalReview: {queue: ApprovalQueue; id?: string; q?: string};
  }
}

export const approvalsScreens = {
  Approvals: {
    path: 'approvals',
    permission: 'approve',
    component: ApprovalsScreen,
  },
  ApprovalReview: {
    path: 'approvals/:queue',
    permission: 'approve',
    component: ApprovalReviewScreen,
  },
} satisfies ScreenRoutes;
