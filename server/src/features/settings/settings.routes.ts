import {settingsEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {readSettings, updateSettings} from './settings.service';

export function settingsRoutes(app: FastifyInstance): void {
  registerRoute(app, settingsEndpoints.get, ({db}) => readSettings(db));
  registerRoute(app, settingsEndpoints.update, (context, {body}) =>
    updateSettings(context, body),
  );
}
