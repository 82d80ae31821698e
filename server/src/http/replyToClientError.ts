import {AppError} from '@pumpsetu/domain';
import type {ConnectionError} from 'fastify';
import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';

/** Sends a coded error for a request that Node's HTTP parser rejected, then closes `socket`. */
export function replyToClientError(
  error: ConnectionError,
  socket: Socket,
): void {
  // Other codes are resets and timeouts, which a client must be free to retry.
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const {status, code, message} = new AppError(
      error.code === 'HPE_HEADER_OVERFLOW'
        ? 'request_too_large'
        : 'malformed_request',
    );
    const body = JSON.stringify({code, message});
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
