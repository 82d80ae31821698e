import {on, once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';

export const extractResetCode = (text: string) => /\d{6}/.exec(text)![0];

/** An SMS gateway on loopback. Each request stays pending until `receiveMessage` responds to it. */
export async function startSmsGateway() {
  const server = createServer().listen(0, '127.0.0.1');
  const requests = on(server, 'request');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`,
    async receiveMessage(responseStatus = 200) {
      const [request, response] = (await requests.next()).value;
      const message = (await json(request)) as {to: string; text: string};
      response.writeHead(responseStatus).end();
      return {...message, authorization: request.headers.authorization};
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
