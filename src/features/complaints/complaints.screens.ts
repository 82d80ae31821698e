import type {ScreenRoutes} from '../../shared';

declare global {
  interface ScreenParams {
    Complaints: {
      status?: string;
      ssId?: string;
      modelId?: string;
      mfgMonth?: string;
      partId?: string;
      overdue?: string;
      from?: string;
      to?: string;
      branchId?: string;
    };
    Complaint: {id: string};
    ComplaintForm: {serial?: string; queuedId?: string};
    WorkQueue: {move?: string};
  }
}

export const complaintsScreens = {} satisfies ScreenRoutes;
