import {profileEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {changePassword} from '../auth/passwordChange.service';
import {readProfile, saveLanguage} from './profile.service';

export function profileRoutes(app: FastifyInstance): void {
  route(app, profileEndpoints.get, ({db, user}) => readProfile(db, user.id));

  route(app, profileEndpoints.update, async ({db, user}, {body}) => {
    await saveLanguage(db, user.id, body.language);
    return readProfile(db, user.id);
  });

  route(
    app,
    profileEndpoints.changePassword,
    async (context, {body}) => {
      await changePassword(context, app.dependencies.database, body);
      return {ok: true};
    },
    {ownTransaction: true},
  );
}
