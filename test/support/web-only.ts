import { API_PREFIX } from '@mohar/domain/contract/endpoint';
import { serveWebApp } from '@mohar/server/src/platform/web-app';
import fastify from 'fastify';
import { WEB_ROOT } from './export-web';

/** Serves the app's files, which a phone has installed, and drops every connection to the API. */
export async function serveWebOnly(port: number) {
  const http = fastify({ forceCloseConnections: true });
  http.all(`${API_PREFIX}/*`, (request) => void request.socket.destroy());
  await serveWebApp(http, WEB_ROOT);
  await http.listen({ host: '127.0.0.1', port });
  return http;
}
