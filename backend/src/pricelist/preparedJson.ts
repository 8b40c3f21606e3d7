import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

/** An answer that is serialised, compressed and tagged once, and then sent many times. */
export interface PreparedJson {
  plain: Buffer;
  /** Null where gzip would make it longer. */
  gzipped: Buffer | null;
  /** Of the content and not of the version, which another database may use for another list. */
  tag: string;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  const gzipped = await promisify(gzip)(plain, { level: constants.Z_BEST_COMPRESSION });
  return {
    plain,
    gzipped: gzipped.length < plain.length ? gzipped : null,
    tag: `"${hash('sha256', plain, 'base64url')}"`,
  };
}

export function sendPrepared(reply: FastifyReply, { plain, gzipped, tag }: PreparedJson): void {
  const { 'if-none-match': heldTags = '', 'accept-encoding': encodings = '' } =
    reply.request.headers;
  // The tag is weak because both encodings share it.
  reply.headers({ 'cache-control': 'no-cache', etag: `W/${tag}`, vary: 'Accept-Encoding' });
  if (heldTags === '*' || heldTags.includes(tag)) {
    reply.code(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (gzipped && negotiate(encodings, ['gzip', 'identity']) === 'gzip') {
    reply.header('content-encoding', 'gzip').send(gzipped);
  } else {
    reply.send(plain);
  }
}
