import type { FastifyInstance } from 'fastify';
import type { Ports } from '../ports';
import type { Hooks } from './hooks';
import type { JobRunner } from './job-runner';
import type { Routes } from './routes';
import type { Settings } from './settings';
import type { SignedLinks } from './signed-links';
import type { Sockets } from './sockets';
import type { Work } from './work';

/** Given to a feature's index.ts, which passes each use case only the parts that it needs. */
export interface FeatureHost {
  routes: Routes;
  sockets: Sockets;
  jobs: JobRunner;
  hooks: Hooks;
  links: SignedLinks;
  ports: Ports;
  settings: Settings;
  http: FastifyInstance;
  /** For a page served outside the API. Routes, jobs and sockets are handed their own. */
  beginWork: () => Work;
}
