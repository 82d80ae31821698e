import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

// A minimal set, because every API response carries it over mobile data.
const API_HEADERS = {
  'content-security-policy': `default-src ${NONE}; frame-ancestors ${NONE}`,
  'x-content-type-options': 'nosniff',
};

/** Prevents a browser from executing any API response, uploads included. */
export function addApiSecurityHeaders(api: FastifyInstance): void {
  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}

export async function addWebSecurityHeaders(
  web: FastifyInstance,
): Promise<void> {
  await web.register(helmet, {
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR reader is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web injects a <style> element.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Photos are displayed, and fetched for upload, through blob and data URLs.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: {action: 'deny'},
    // Subdomains may host unrelated sites without TLS.
    strictTransportSecurity: {includeSubDomains: false},
  });
}
