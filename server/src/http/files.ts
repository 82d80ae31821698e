import {AppError, fieldError, type FileReply} from '@pumpsetu/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> {
  const {RequestFileTooLargeError} = request.server.multipartErrors;
  try {
    const part = await request.file({
      limits: {fileSize: maxBytes, files: 1, fields: 10},
    });
    if (part) {
      const bytes = await part.toBuffer();
      // `toBuffer` does not throw when `maxBytes` falls exactly on a chunk boundary.
      if (part.file.truncated) {
        throw new RequestFileTooLargeError();
      }
      // Despite its type, `filename` is undefined for an unnamed binary part.
      return {name: part.filename ?? '', bytes};
    }
  } catch (error) {
    throw error instanceof RequestFileTooLargeError
      ? new AppError('file_too_large', {limit: maxBytes / 2 ** 20})
      : new AppError('malformed_request');
  }
  throw fieldError('file', 'required');
}

export function sendFile(
  reply: FastifyReply,
  {name, type, bytes}: FileReply,
): FastifyReply {
  return reply
    .type(type)
    .header(
      'content-disposition',
      `attachment; filename="${name.replace(/[^\w.-]+/g, '-')}"`,
    )
    .send(bytes);
}
