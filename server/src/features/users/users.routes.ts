import {userEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {generatePassword} from '../auth/passwords';
import {listUsers, readUser} from './users.queries';
import {createUser, updateUser} from './users.service';

export function usersRoutes(app: FastifyInstance): void {
  registerRoute(app, userEndpoints.list, (context, {query}) =>
    listUsers(context, query),
  );
  registerRoute(app, userEndpoints.get, ({db}, {params}) =>
    readUser(db, params.id),
  );
  registerRoute(app, userEndpoints.create, (context, {body}) =>
    createUser(context, body),
  );
  registerRoute(app, userEndpoints.update, (context, {params, body}) =>
    updateUser(context, params.id, body),
  );
  registerRoute(app, userEndpoints.suggestPassword, async () => ({
    password: generatePassword(),
  }));
}
