import type {AccessRow} from './accessTable';
import {accountRequests} from './accountRequests';
import {catalogRequests} from './catalogRequests';
import {documentRequests} from './documentRequests';
import {partnerRequests} from './partnerRequests';
import {pumpRequests} from './pumpRequests';
import {repairRequests} from './repairRequests';
import type {RequestBuilders, RouteRequest} from './routeRequest';
import type {Scenario} from './scenario';

/** Keyed by the `name` of an access table row. */
export const REQUEST_BUILDERS: RequestBuilders = {
  ...accountRequests,
  ...catalogRequests,
  ...documentRequests,
  ...partnerRequests,
  ...pumpRequests,
  ...repairRequests,
};

/** A row without a builder needs no input. */
export async function buildValidRequest(
  scenario: Scenario,
  row: AccessRow,
): Promise<RouteRequest> {
  return REQUEST_BUILDERS[row.name]?.(scenario) ?? {};
}
