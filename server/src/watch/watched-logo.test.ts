import { upload } from '@mohar/test/support/documents';
import { madeUpLogo } from '@mohar/test/support/journal';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { advertise, watching } from '@mohar/test/support/watch';
import { expect, test, vi } from 'vitest';
import { describeLogo } from '../pictures/describe-logo';
import { READER_EDITION } from '../pictures/shape';
import { TaskCrash, TaskProcess } from '../platform/task-process';

const server = await serverForFile();
const namesAlerted = async (watch) => (await watch.alerts()).map((alert) => alert.conflictingName).sort();

test('a logo that crashes its reader holds up no alert, and its watch catches up once it is read', async () => {
  const [owner, logo] = [await server.applicant(), await madeUpLogo('KOYAL', '#b45309', 'bird')];
  const { id } = await upload(owner, new File([logo], 'Logo.jpg'));
  await advertise(server, [{ mark: 'KOYAL' }, { mark: 'ZENMORA' }]);
  const copy = await server.db
    .updateTable('registerEntries')
    .set({ pictureId: server.db.selectFrom('documents').select('fileId').where('id', '=', id) })
    .where('mark', '=', 'ZENMORA')
    .returning('id as entryId')
    .executeTakeFirstOrThrow();
  await server.db
    .insertInto('logoReadings')
    .values({ ...copy, edition: READER_EDITION, lines: [], isUnsure: false, shape: await describeLogo(logo) })
    .execute();

  const crash = vi.spyOn(TaskProcess.prototype, 'run').mockRejectedValue(new TaskCrash('The process ended'));
  const watch = await watching(server, owner, 'Koyal', { logoDocumentId: id });
  expect(await namesAlerted(watch)).toEqual(['KOYAL']);

  crash.mockRestore();
  await advertise(server, [{ mark: 'MONSOON' }]);
  expect(await namesAlerted(watch)).toEqual(['KOYAL', 'ZENMORA']);
}, 120_000);
