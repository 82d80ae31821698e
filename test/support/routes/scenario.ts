import {ROLES, type Role} from '@pumpsetu/domain';
import {EventEmitter} from 'node:events';
import type {CodeSender} from '../../../server/src/features/auth/codeSenders';
import {fromRoot} from '../../../server/src/paths';
import {startTestServer} from '../testServer';
import type {TestUser, TestBackend} from '../testBackend';
import {createOwnerRecords} from './ownerRecords';
import {recordRoutes} from './registeredRoutes';

export type UsersByRole = Record<Role, TestUser>;

/** Creates one user per role. The mechanic is attached to the dealer. */
async function createUsersByRole(backend: TestBackend) {
  const users = {} as UsersByRole;
  for (const role of ROLES) {
    const dealerId = role === 'mechanic' ? users.dealer.id : null;
    users[role] = await backend.createUser(role, {dealerId});
  }
  return users;
}

/** Starts a server on which `owners` are party to all `records`, and `strangers` to none. */
export async function startScenario() {
  const codeMessages = new EventEmitter();
  const codeSender: CodeSender = {
    channel: 'sms',
    async send(message) {
      codeMessages.emit(message.to, message);
    },
  };
  const routes = recordRoutes();
  const server = await startTestServer(
    {},
    {codeSender, webRoot: fromRoot('public')},
  );
  const owners = await createUsersByRole(server);
  const strangers = await createUsersByRole(server);
  const records = await createOwnerRecords(server, owners);
  return {server, routes, owners, strangers, records, codeMessages};
}

export type Scenario = Awaited<ReturnType<typeof startScenario>>;
