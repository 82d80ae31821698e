import {settingsEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {readSettings, updateSettings} from './settings.service';

export function settingsRoutes(app: FastifyInstance): void {
  route(app, settingsEndpoints.get, ({db}) => readSettings(db));
  route(app, settingsEndpoints.update, (context, {body}) =>
    updateSettings(context, body),
  );
}
