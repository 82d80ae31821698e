import {userEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {generatePassword} from '../auth/passwords';
import {listUsers, readUser} from './users.queries';
import {createUser, updateUser} from './users.service';

export function usersRoutes(app: FastifyInstance): void {
  route(app, userEndpoints.list, (context, {query}) =>
    listUsers(context, query),
  );
  route(app, userEndpoints.get, ({db}, {params}) => readUser(db, params.id));
  route(app, userEndpoints.create, (context, {body}) =>
    createUser(context, body),
  );
  route(app, userEndpoints.update, (context, {params, body}) =>
    updateUser(context, params.id, body),
  );
  route(app, userEndpoints.suggestPassword, async () => ({
    password: generatePassword(),
  }));
}
