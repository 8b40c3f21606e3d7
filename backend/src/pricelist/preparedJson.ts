import { negotiate } from '@fastify/accept-negotiator';
import { hash } from 'node:crypto';
import type { IncomingHttpHeaders, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { SECURITY_HEADERS } from '../securityHeaders';

interface Answer {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** Every answer that one value can need, made once and sent many times. */
export interface PreparedJson {
  /** Of the content and not of the version, which a restored database may use for another list. */
  tag: string;
  unchanged: Answer;
  plain: Answer;
  /** Null where gzip would make the body longer. */
  gzipped: Answer | null;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  const gzipped = await promisify(gzip)(plain, { level: constants.Z_BEST_COMPRESSION });
  const tag = `"${hash('sha256', plain, 'base64url')}"`;
  const headers = {
    ...SECURITY_HEADERS,
    'access-control-allow-origin': '*',
    'cache-control': 'no-cache',
    // Weak, because both encodings share it.
    etag: `W/${tag}`,
    vary: 'Accept-Encoding',
  };
  const ok = (body: Buffer, encoding?: OutgoingHttpHeaders): Answer => ({
    status: 200,
    headers: {
      ...headers,
      ...encoding,
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
    },
    body,
  });
  return {
    tag,
    unchanged: { status: 304, headers },
    plain: ok(plain),
    gzipped: gzipped.length < plain.length ? ok(gzipped, { 'content-encoding': 'gzip' }) : null,
  };
}

export function sendPrepared(response: ServerResponse, prepared: PreparedJson): void {
  const { status, headers, body } = answerTo(response.req.headers, prepared);
  response.writeHead(status, headers).end(body);
}

function answerTo(request: IncomingHttpHeaders, prepared: PreparedJson): Answer {
  const { 'if-none-match': heldTags = '', 'accept-encoding': encodings = '' } = request;
  const { tag, unchanged, plain, gzipped } = prepared;
  if (heldTags === '*' || heldTags.includes(tag)) {
    return unchanged;
  }
  return gzipped && negotiate(encodings, ['gzip', 'identity']) === 'gzip' ? gzipped : plain;
}
