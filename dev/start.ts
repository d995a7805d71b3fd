import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { conflict } from '@mohar/domain/contract/refusal';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import { runProgram } from '@mohar/server/environment/run-program';
import { DEMO_PASSWORD, DEMO_PEOPLE, type DemoLogin, LOGIN_PURPOSES } from './demo/logins';
import { runExpo } from './expo';
import { keepServing } from './keep-serving';
import { INBOX_PATH } from './stand-ins/inbox';

const API_PORT = Number(process.env.PORT || 4000);
const APP_PORT = process.env.APP_PORT || '8081';

function lanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find((card) => card?.family === 'IPv4' && !card.internal)?.address;
  if (!address)
    throw conflict('no_network', 'This machine has no network address. Join a network, or leave out --lan.');
  return address;
}

function welcome(webUrl: string, publicUrl: string, phoneUrl: string | null): string {
  const logins = Object.entries(DEMO_PEOPLE).map(
    ([login, { email, phone }]) =>
      `  ${email.padEnd(24)}${formatMobileNumber(phone)}  ${LOGIN_PURPOSES[login as DemoLogin]}`,
  );
  return `
Mohar is running. Ctrl-C stops it.

  App        ${webUrl}
  Phone      ${phoneUrl ? `open ${phoneUrl} in Expo Go` : 'npm run dev -- --lan'}
  API        ${publicUrl}/api/docs
  SMS, mail  ${publicUrl}${INBOX_PATH}

Test logins: the password is ${DEMO_PASSWORD}, or use the number and read its code in the inbox.

${logins.join('\n')}
`;
}

await runProgram(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? lanAddress() : 'localhost';
  const [publicUrl, webUrl] = [`http://${host}:${API_PORT}`, `http://${host}:${APP_PORT}`];
  const stopServing = await keepServing({ host: lan ? '0.0.0.0' : host, port: API_PORT, publicUrl, webUrl });

  const expo = runExpo(
    ['start', lan ? '--lan' : '--localhost', '--port', APP_PORT],
    { EXPO_PUBLIC_API_URL: publicUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    ['ignore', 'inherit', 'inherit'],
  );
  console.log(welcome(webUrl, publicUrl, lan ? `exp://${host}:${APP_PORT}` : null));

  process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  await stopServing();
  process.exit(expo.killed ? 0 : 1);
});
