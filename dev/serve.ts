import { once } from 'node:events';
import { fingerprintRules } from '@mohar/server/compile';
import { runProgram } from '@mohar/server/environment/run-program';
import { readFileKeys, readRelay } from '@mohar/server/environment/settings';
import { startServing } from '@mohar/server/environment/start-serving';
import { buildServer } from '@mohar/server/src/build-server';
import { completeEnvFile } from './complete-env-file';
import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { addBusyPracticeOnce, addDemoDataOnce } from './demo';
import type { Addresses } from './keep-serving';
import { developmentPorts } from './ports';
import { localSettings } from './settings';
import { createStandIns } from './stand-ins';

await runProgram(async () => {
  const { host, port, publicUrl, webUrl }: Addresses = JSON.parse(String(process.argv[2]));
  await createDatabaseIfMissing();
  await completeEnvFile();
  const standIns = createStandIns();
  const settings = {
    ...localSettings(DATABASE_URL, publicUrl),
    webUrl,
    autoAssignSeconds: 8,
    fileKeys: readFileKeys(process.env),
    relay: readRelay(process.env),
  };
  const server = await buildServer(settings, await developmentPorts(process.env, standIns));
  standIns.servePages(server.http);
  await addDemoDataOnce(server);
  await startServing(server, { host, port }, await fingerprintRules());

  // Nobody needs this in the first minute, so it is added while the app is being bundled.
  const stopping = new AbortController();
  addBusyPracticeOnce(server, { signal: stopping.signal }).catch((error: unknown) => {
    if (!stopping.signal.aborted) console.error('The busy expert’s matters were not added.', error);
  });

  if (process.connected) {
    process.send?.('listening');
    await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  }
  stopping.abort();
  await server.close();
  process.exit();
});
