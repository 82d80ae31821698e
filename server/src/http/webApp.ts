import fastifyStatic from '@fastify/static';
import {AppError} from '@pumpsetu/domain';
import type {FastifyInstance} from 'fastify';
import {addWebSecurityHeaders} from './securityHeaders';

export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  for (const url of ['/', '/app']) {
    app.get(url, {schema: {hide: true}}, (_, reply) => reply.redirect('/app/'));
  }
  await app.register(
    async web => {
      await addWebSecurityHeaders(web);
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
      });
      // Files under static/ carry their content's hash in their name.
      web.addHook('onSend', async (request, reply) => {
        const lasting =
          request.url.startsWith('/app/static/') && reply.statusCode < 400;
        reply.header(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      });
      // Lets the worker control `/` and `/app` too, which lie above its directory.
      web.addHook('onSend', async (request, reply) => {
        if (request.url === '/app/service-worker.js') {
          reply.header('service-worker-allowed', '/');
        }
      });
      // Every screen has its own address, and all of them start from one page.
      web.setNotFoundHandler((request, reply) => {
        if (
          !['GET', 'HEAD'].includes(request.method) ||
          request.url.startsWith('/app/static/')
        ) {
          throw new AppError('not_found');
        }
        return reply.status(200).sendFile('index.html');
      });
    },
    {prefix: '/app'},
  );
}
