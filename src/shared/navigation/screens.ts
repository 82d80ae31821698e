import type {Permission} from '@pumpsetu/domain';
import type {ComponentType} from 'react';

declare global {
  /** Each feature adds its screens here. Params are strings, since they live in the address. */
  interface ScreenParams {}
}

export type ScreenName = keyof ScreenParams;
export type NoParams = Record<never, string>;

export interface ScreenRoute<Params> {
  /** Its address in a browser, under /app/. Other params go in the query. */
  path: string;
  permission: Permission;
  /** Gets the params as its props. */
  component: ComponentType<Params>;
}

export type ScreenRoutes = {
  [Name in ScreenName]?: ScreenRoute<ScreenParams[Name]>;
};
