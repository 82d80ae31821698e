import {
  AppError,
  importEndpoints,
  type ImportKind,
  type ImportProgress,
} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../../http/context';
import {registerRoute} from '../../http/route';
import {importFile} from './imports.service';
import {buildRefusedRowsWorkbook, buildTemplate} from './importWorkbooks';

function getProgressKey({user}: Context, kind: ImportKind): string {
  return `${user.id}:${kind}`;
}

export function registerImportRoutes(app: FastifyInstance): void {
  const {database} = app.dependencies;
  // Per process: behind a load balancer, another server reports no progress.
  const runningImports = new Map<string, ImportProgress>();

  registerRoute(
    app,
    importEndpoints.importFile,
    (context, {params: {kind}, query, file, request}) => {
      const key = getProgressKey(context, kind);
      return importFile(database, context, {
        ...query,
        kind,
        file,
        onProgress(progress) {
          // A disconnected client could not receive the result or its passwords.
          if (request.socket.destroyed) {
            throw new AppError('malformed_request');
          }
          runningImports.set(key, progress);
        },
      }).finally(() => runningImports.delete(key));
    },
    {ownTransaction: true},
  );
  registerRoute(
    app,
    importEndpoints.getProgress,
    async (context, {params}) => ({
      progress: runningImports.get(getProgressKey(context, params.kind)),
    }),
  );
  registerRoute(
    app,
    importEndpoints.downloadRefusedRows,
    (context, {params: {kind}, file: {bytes}}) =>
      buildRefusedRowsWorkbook(database, context, {kind, bytes}),
    {ownTransaction: true},
  );
  registerRoute(app, importEndpoints.downloadTemplate, ({user}, {params}) =>
    buildTemplate(params.kind, user.language),
  );
}
