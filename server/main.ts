import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { systemClock } from './adapters/system-clock';
import { refuseMadeUpLogins } from './environment/made-up-logins';
import { connectMail, connectSms, connectStorage, loadPayments, loadPush } from './environment/providers';
import { runProgram } from './environment/run-program';
import { readProductionSettings } from './environment/settings';
import { startServing } from './environment/start-serving';
import { buildServer } from './src/build-server';

// Relative to server/dist, where this file runs once compiled.
const webRoot = fileURLToPath(new URL('./web', import.meta.url));
const fingerprints = JSON.parse(await readFile(new URL('./fingerprints.json', import.meta.url), 'utf8'));

await runProgram(async () => {
  const { host, port, ...settings } = readProductionSettings(process.env);
  const server = await buildServer(
    { ...settings, webRoot },
    {
      clock: systemClock,
      storage: connectStorage(process.env),
      mail: connectMail(process.env),
      sms: connectSms(process.env),
      payments: await loadPayments(process.env),
      push: await loadPush(process.env),
    },
  );
  await refuseMadeUpLogins(server.beginWork());
  await startServing(server, { host, port }, fingerprints);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
  process.exit(0);
});
