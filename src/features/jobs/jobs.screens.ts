import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    JobCard: {complaintId: string};
  }
}

export const jobsScreens = {} satisfies ScreenRoutes;
