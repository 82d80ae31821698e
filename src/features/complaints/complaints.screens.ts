import type {ScreenRoutes} from '../../shared';
import {ComplaintFormScreen} from './screens/ComplaintFormScreen';
import {ComplaintScreen} from './screens/ComplaintScreen';
import {ComplaintsScreen} from './screens/ComplaintsScreen';
import {WorkQueueScreen} from './screens/WorkQueueScreen';

declare global {
  interface ScreenParams {
    Complaints: {
      status?: string;
      ssId?: string;
      modelId?: string;
      mfgMonth?: string;
      partId?: string;
      overdue?: string;
      subset?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    Complaint: {id: string};
    ComplaintForm: {serial?: string; queuedId?: string};
    WorkQueue: {nextActor?: string};
  }
}

export const complaintsScreens = {
  Complaints: {
    path: 'complaints',
    permission: 'readComplaints',
    component: ComplaintsScreen,
  },
  ComplaintForm: {
    path: 'complaints/new',
    permission: 'raiseComplaint',
    component: ComplaintFormScreen,
  },
  Complaint: {
    path: 'complaints/:id',
    permission: 'readComplaints',
    component: ComplaintScreen,
  },
  WorkQueue: {
    path: 'work-queue',
    permission: 'repair',
    component: WorkQueueScreen,
  },
} satisfies ScreenRoutes;
