import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

export const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Apple wants it as JSON, under a name with no extension to tell that by. */
const APPLE_ASSOCIATION = 'apple-app-site-association';

const CLEAR_IF_SIGNED_IN =
  "if (localStorage.getItem('mohar.session')) document.getElementById('root').replaceChildren()";
export const INLINE_SCRIPT_SOURCE = `'sha256-${createHash('sha256').update(CLEAR_IF_SIGNED_IN).digest('base64')}'`;

/** The app's page, which shows `html` to someone signed out until the app takes its place. */
export async function appPageWith(root: string, html: string): Promise<string> {
  const page = await readFile(join(root, 'index.html'), 'utf8');
  return page.replace(
    '<div id="root"></div>',
    () => `<div id="root">${html}</div><script>${CLEAR_IF_SIGNED_IN}</script>`,
  );
}

export async function sendPage(reply: FastifyReply, html: string): Promise<string | Buffer> {
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-encoding, accept-language' });
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return html;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(html);
}

/** Serves the web build, if there is one, with its page at every deep link. */
export async function serveWebApp(http: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await http.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        if (path.includes(APPLE_ASSOCIATION)) reply.type('application/json');
        reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (root && wantsPage && !request.url.startsWith(`${API_PREFIX}/`)) return reply.sendFile('index.html');
    throw notFound('address');
  });
}
