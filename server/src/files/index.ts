import type { FeatureHost } from '../platform/feature-host';
import { FileStore } from './file-store';
import { sweepFiles } from './sweep-files';

export function registerFiles(host: FeatureHost): void {
  const files = new FileStore(host);
  host.jobs.sweep('files.remove-unheld', (work) => sweepFiles(work, files));
}
