import {helpEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {readBranch} from '../branches/branches.service';
import {readSettings} from '../settings/settings.service';

export function helpRoutes(app: FastifyInstance): void {
  registerRoute(app, helpEndpoints.contacts, async context => ({
    branch: await readBranch(context, context.user.branchId),
    headOffice: await readSettings(context.db),
  }));
}
