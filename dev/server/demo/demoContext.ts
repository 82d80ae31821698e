import type {Db} from '../../../server/src/db/database';
import type {RandomInt} from './random';
import type {Scheduler} from './scheduler';
import type {DemoUsers} from './users';

export interface DemoContext extends Scheduler, DemoUsers {
  db: Db;
  getRandomInt: RandomInt;
}
