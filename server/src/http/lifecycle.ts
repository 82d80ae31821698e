import type {FastifyInstance} from 'fastify';
import {SetupError} from '../setupError';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Returns the server's URL. */
export function startListening(
  app: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  return app.listen({host, port}).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall === 'listen' || error.syscall === 'getaddrinfo'
      ? new SetupError(
          `The server cannot listen at ${host}:${port} (${error.code}); stop the process that uses that port, or change PORT or HOST.`,
        )
      : error;
  });
}

/** The listeners stay registered, because npm forwards a second copy of the signal. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Stops accepting connections, drains in-flight requests, then closes the database pool. */
export async function shutDownServer(app: FastifyInstance): Promise<void> {
  setTimeout(() => {
    app.log.error(`shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // Otherwise a drained connection would stay open for the default keep-alive timeout.
  app.server.keepAliveTimeout = 1;
  await app.close();
  await app.dependencies.database.close();
}
