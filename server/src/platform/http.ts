import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { phrase } from '@mohar/domain/wording/phrase';
import { RELEASE_HEADER } from '@mohar/domain/contract/release';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import helmet from 'helmet';
import { tooManyTries } from './rate-limits';
import { refusalFor } from './refusals';
import { compareReleases } from './releases';
import type { Settings } from './settings';
import { INLINE_SCRIPT_SOURCE } from './web-app';
import { wordReply } from './word-reply';

const MAX_JSON_BYTES = 512 * 1024;
/** With no byte sent either way. A slow upload that keeps moving may take as long as it needs. */
const LONGEST_SILENCE_MS = 30_000;

/** Providers' errors quote the address or number that they failed on. */
function withoutContacts(text: string): string {
  return text.replace(/[\w.+-]+@[\w-]+\.[\w.-]+|\+?\d{10,}/g, '[hidden]');
}

/** Logs a request once, when it ends. */
class OneLineEach extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(err: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

/** A caller who has stalled is cut off, which frees what the request holds. Otherwise the fault is ours. */
function endSilence(request: FastifyRequest, reply: FastifyReply): void {
  const awaitsBody = !request.raw.complete && request.raw.readableFlowing;
  if (awaitsBody || reply.raw.headersSent) {
    request.log.warn({ req: request }, 'transfer stalled');
    request.socket.destroy();
  } else {
    request.log.error({ req: request }, 'request timed out');
    reply
      .status(503)
      .type('application/json')
      .send(wordReply(request, { code: 'unavailable', message: phrase('files.noAnswer') }));
  }
}

export async function createHttp(settings: Settings): Promise<FastifyInstance> {
  const http = fastify({
    bodyLimit: MAX_JSON_BYTES,
    // A signed link can carry a whole search in its path.
    routerOptions: { maxParamLength: 600 },
    connectionTimeout: LONGEST_SILENCE_MS,
    trustProxy: (_address, hop) => hop < settings.trustedProxies,
    logController: new OneLineEach(),
    logger: {
      level: settings.logLevel,
      // Addresses hold signatures and search words, and database errors hold rows, so neither is logged whole.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: ({ name, code, message, stack }: FastifyError) => ({
          type: name,
          code,
          message: withoutContacts(String(message)),
          stack: withoutContacts(stack ?? ''),
        }),
      },
    },
  });

  http.setErrorHandler((error, request, reply) => {
    const { status, phrased } = refusalFor(error, request.log);
    return reply.status(status).type('application/json').send(wordReply(request, phrased));
  });

  const isHttps = settings.publicUrl.startsWith('https:');
  // Helmet itself, because its Fastify plugin works the policy out again for every request.
  const setSecurityHeaders = helmet({
    // An opener policy would cut the app off from the payment window that it opens.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: false,
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", INLINE_SCRIPT_SOURCE],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameAncestors: ["'self'", settings.webUrl],
        formAction: null,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => {
    reply.raw.once('timeout', () => endSilence(request, reply));
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // Sessions travel in a header and never in a cookie, so another origin gains nothing by calling.
  await http.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: RELEASE_HEADER,
    maxAge: 7200,
  });
  http.addHook('onRequest', compareReleases);
  await http.register(rateLimit, {
    max: settings.requestsPerMinute,
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  });
  await http.register(multipart, { limits: { files: 1, fields: 0 } });
  return http;
}
