// Under Node the app's files are CommonJS. `import` would load a second instance
// of each, with separate module state, so Node tests load them through `require`.
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);

export const {subscribeToSyncTriggers} =
  require('../../src/services/api/connection') as typeof import('../../src/services/api/connection');
export const {salesApi} =
  require('../../src/services/api/endpoints/sales.api.ts') as typeof import('../../src/services/api/endpoints/sales.api');
export const {trackReachability} =
  require('../../src/services/api/reachability') as typeof import('../../src/services/api/reachability');
export const {fetchAndCache, getCachedResponse} =
  require('../../src/services/api/responseCache') as typeof import('../../src/services/api/responseCache');
export const {createOutbox, createQueuedForm} =
  require('../../src/services/outbox') as typeof import('../../src/services/outbox');
export const {adoptServices} =
  require('../../src/services/services') as typeof import('../../src/services/services');
export const {signIn, signOut, startSessionSync, useSession} =
  require('../../src/services/session') as typeof import('../../src/services/session');
export const {changeProfileLanguage, syncProfile} =
  require('../../src/services/session/profile.service.ts') as typeof import('../../src/services/session/profile.service');
export const {createTestDevice} =
  require('../stand-ins/device') as typeof import('../stand-ins/device');
