import { loadLanguage } from '@mohar/domain/wording/current-language';
import { LANGUAGE_CODES } from '@mohar/domain/wording/languages';
import { authenticate } from './accounts/sessions';
import { registerFeatures } from './features';
import { serveApiDocs } from './platform/api-docs';
import { openDatabase } from './platform/database';
import { CHANNELS } from './platform/message-jobs';
import { openPool } from './platform/pool';
import type { FeatureHost } from './platform/feature-host';
import { serveHealth } from './platform/health';
import { Hooks } from './platform/hooks';
import { createHttp } from './platform/http';
import { JobRunner } from './platform/job-runner';
import { migrate } from './platform/migrate';
import { dropLapsedLimits } from './platform/rate-limits';
import { Routes } from './platform/routes';
import type { Settings } from './platform/settings';
import { SignedLinks } from './platform/signed-links';
import { serveSockets } from './platform/socket-route';
import { Sockets } from './platform/sockets';
import { serveWebApp } from './platform/web-app';
import type { Work } from './platform/work';
import type { Ports } from './ports';

export interface Server extends FeatureHost {
  /** Lets requests and jobs under way finish. */
  close(): Promise<void>;
}

const CLOSING_GRACE_MS = 15_000;

/** PostgreSQL's defaults suit reports on spinning disks. They have workers scan whole tables for one large account. */
const PLANNER_SETTINGS = ['max_parallel_workers_per_gather=0', 'random_page_cost=1.1'];

/** Migrates the database and wires every feature. The caller starts the jobs and listens. */
export async function buildServer(
  settings: Settings,
  ports: Ports,
  features: (host: FeatureHost) => void = registerFeatures,
): Promise<Server> {
  const http = await createHttp(settings);
  const pool = openPool(
    settings.databaseUrl,
    // Each channel's worker keeps one connection to listen on.
    settings.databasePoolSize + CHANNELS.length,
    (err) => http.log.warn({ err }, 'database connection lost'),
    PLANNER_SETTINGS,
  );
  await migrate(pool);

  const db = openDatabase(pool);
  const hooks = new Hooks();
  await Promise.all(LANGUAGE_CODES.map(loadLanguage));
  const beginWork = (): Work => ({ db, hooks, now: ports.clock.now() });
  const links = new SignedLinks(settings.secret);
  const routes = new Routes(http, beginWork, authenticate, links);
  const sockets = new Sockets(beginWork, http.log);
  const jobs = new JobRunner(pool, beginWork, http.log);
  const host: FeatureHost = { routes, sockets, jobs, hooks, links, ports, settings, http, beginWork };

  features(host);
  jobs.sweep('platform.drop-lapsed-limits', dropLapsedLimits);
  serveHealth(http, pool, ports);
  await serveSockets(http, sockets, settings.databaseUrl, (token) => authenticate(beginWork(), token));
  await serveApiDocs(http, routes.endpoints);
  await serveWebApp(http, settings.webRoot);

  return {
    ...host,
    async close() {
      const deadline = setTimeout(() => http.server.closeAllConnections(), CLOSING_GRACE_MS);
      await Promise.all([http.close(), jobs.stop()]);
      clearTimeout(deadline);
      await pool.end();
    },
  };
}
