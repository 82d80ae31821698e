import {profileEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {registerRoute} from '../../http/route';
import {changePassword} from '../auth/passwordChange.service';
import {readProfile, saveLanguage} from './profile.service';

export function registerProfileRoutes(app: FastifyInstance): void {
  registerRoute(app, profileEndpoints.get, ({db, user}) =>
    readProfile(db, user.id),
  );

  registerRoute(app, profileEndpoints.update, async ({db, user}, {body}) => {
    await saveLanguage(db, user.id, body.language);
    return readProfile(db, user.id);
  });

  registerRoute(
    app,
    profileEndpoints.changePassword,
    async (context, {body}) => {
      await changePassword(context, app.dependencies.database, body);
      return {ok: true};
    },
    {ownTransaction: true},
  );
}
