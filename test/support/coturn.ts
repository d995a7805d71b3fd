import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import which from 'which';
import { freePort } from './server';

const LOOPBACK = '127.0.0.1';

export const hasCoturn = which.sync('turnserver', { nothrow: true }) !== null;

async function isListening(port: number) {
  const probe = connect(port, LOOPBACK);
  const [{ status }] = await Promise.allSettled([once(probe, 'connect')]);
  probe.destroy();
  return status === 'fulfilled';
}

/** A real coturn that listens on loopback and relays to nothing else. `relay` is the server's setting for it. */
export async function startCoturn() {
  const folder = await mkdtemp(join(tmpdir(), 'mohar-coturn-'));
  const port = await freePort();
  const secret = randomBytes(16).toString('hex');
  const coturn = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${LOOPBACK}`,
      `--listening-port=${port}`,
      `--relay-ip=${LOOPBACK}`,
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=mohar.test',
      '--relay-threads=1',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${join(folder, 'pid')}`,
      `--userdb=${join(folder, 'users')}`,
    ],
    { stdio: 'ignore' },
  );
  const exited = once(coturn, 'exit');
  while (!(await isListening(port))) {
    if (coturn.exitCode !== null) throw new Error(`coturn stopped with code ${coturn.exitCode}`);
    await setTimeout(50);
  }
  return {
    relay: { urls: [`turn:${LOOPBACK}:${port}`], secret },
    async stop() {
      coturn.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
