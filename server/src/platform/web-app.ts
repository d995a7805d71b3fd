import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, if there is one, with its page at every deep link. */
export async function serveWebApp(http: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await http.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (root && wantsPage && !request.url.startsWith(`${API_PREFIX}/`)) return reply.sendFile('index.html');
    throw notFound('address');
  });
}
