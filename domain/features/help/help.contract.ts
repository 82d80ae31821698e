import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import {Branch} from '../branches';
import {CompanySettings} from '../settings';

export const helpEndpoints = {
  contacts: {
    method: 'GET',
    path: '/help/contacts',
    summary: 'Read how to reach your branch and head office',
    access: 'signedIn',
    response: v.object({
      branch: Branch,
      headOffice: v.pick(CompanySettings, ['companyName', 'phone', 'address']),
    }),
  },
} as const satisfies Endpoints;
