import axios, {type AxiosAdapter} from 'axios';
import type {TestContext} from 'node:test';
import type {ItemResult, Outbox, QueuedKind} from '../../src/services/outbox';
import type {FormPhoto} from '../../src/services/photos';
import {
  adoptServices,
  createOutbox,
  createQueuedForm,
  createTestDevice,
  signIn,
  startSessionSync,
  subscribeToSyncTriggers,
  trackReachability,
  useSession,
} from './appModules';
import type {TestUser} from './testBackend';

const httpAdapter = axios.getAdapter('http');

export const sendOverHttp: AxiosAdapter = config =>
  httpAdapter({...config, proxy: false});

function waitForSessionRestore() {
  return new Promise<void>(resolve => {
    const unsubscribe = useSession.subscribe(({ready}) => {
      if (ready) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Runs the app's session and queue without screens, on an in-memory device,
 * signed in as `user` on the real server at `serverUrl`.
 */
export async function startHeadlessApp(
  context: TestContext,
  serverUrl: string,
  user: TestUser,
  adapter = sendOverHttp,
) {
  const device = createTestDevice(adapter, serverUrl);
  const backgroundResults: ItemResult[] = [];
  const cleanups: (() => void)[] = [];
  let outbox: Outbox;

  async function openOutbox() {
    const {profile, client} = useSession.getState();
    if (profile && client) {
      outbox = createOutbox(profile.id, client.signal, result =>
        backgroundResults.push(result),
      );
      await outbox.loadItems();
      cleanups.push(subscribeToSyncTriggers(outbox.flushQueue));
    }
  }

  function stopApp() {
    cleanups.splice(0).forEach(cleanup => cleanup());
  }

  async function restartApp() {
    stopApp();
    device.temporaryFiles.clear();
    adoptServices(device.services);
    cleanups.push(trackReachability(device.services), startSessionSync());
    await waitForSessionRestore();
    await openOutbox();
  }

  async function signInAs({loginId, password}: TestUser) {
    await signIn({loginId: loginId!, password});
    await openOutbox();
  }

  context.after(stopApp);
  await restartApp();
  await signInAs(user);

  return {
    ...device,
    backgroundResults,
    stopApp,
    restartApp,
    signInAs,
    getOutbox: () => outbox,
    getUserId: () => useSession.getState().profile?.id,
    listQueuedItems: () => outbox.store.getState().items,
    flushQueue: () => outbox.flushQueue(),
    /** Goes online and waits for the flush. */
    restoreConnection() {
      device.network.setOnline(true);
      return outbox.flushQueue();
    },
    submitForm: (kind: QueuedKind, body: any, photos?: FormPhoto[]) =>
      createQueuedForm(outbox, kind).send(body, photos),
  };
}
