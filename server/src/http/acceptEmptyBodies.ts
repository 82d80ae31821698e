import type {FastifyInstance} from 'fastify';

/** Many HTTP clients send a Content-Type with no body, which Fastify would reject. */
export function acceptEmptyBodies(api: FastifyInstance): void {
  api.addHook('onRequest', ({raw: {headers}}, _, done) => {
    const hasBody =
      headers['transfer-encoding'] !== undefined ||
      Number(headers['content-length']) > 0;
    if (!hasBody && headers['content-type'] !== undefined) {
      delete headers['content-type'];
    }
    done();
  });
}
