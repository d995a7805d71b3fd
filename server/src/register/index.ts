import { registerApi } from '@mohar/domain/register/contract';
import { FileStore } from '../files/file-store';
import { sendFile } from '../files/send-file';
import type { FeatureHost } from '../platform/feature-host';
import { findPicture } from './entry-pictures';
import { registerCoverage } from './register-coverage';

export function registerRegister(host: FeatureHost): void {
  const files = new FileStore(host);
  host.routes.handle(registerApi.coverage, ({ work }) => registerCoverage(work.db));
  host.routes.handle(registerApi.picture, async (call) =>
    sendFile(files, call, await findPicture(call.work, call.params.entryId)),
  );
}
