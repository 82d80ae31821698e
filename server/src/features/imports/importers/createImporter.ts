import type {ImportKind} from '@pumpsetu/domain';
import type {Context} from '../../../http/context';
import type {Importer} from './importer';
import {createModelImporter} from './modelImporter';
import {createPartImporter} from './partImporter';
import {createSerialImporter} from './serialImporter';
import {createUserImporter} from './userImporter';

const IMPORTER_FACTORIES = {
  models: createModelImporter,
  parts: createPartImporter,
  serials: createSerialImporter,
  users: createUserImporter,
};

export function createImporter(context: Context, kind: ImportKind): Importer {
  return IMPORTER_FACTORIES[kind](context) as Importer;
}
