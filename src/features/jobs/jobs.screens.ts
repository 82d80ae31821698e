import type {ScreenRoutes} from '../../shared';
import {JobCardScreen} from './screens/JobCardScreen';

declare global {
  interface ScreenParams {
    JobCard: {complaintId: string};
  }
}

export const jobsScreens = {
  JobCard: {
    path: 'complaints/:complaintId/job-card',
    permission: 'repair',
    component: JobCardScreen,
  },
} satisfies ScreenRoutes;
