import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An HTTP server on loopback. `answers` scripts its next replies; after them it says "accepted". */
export async function startSmsGateway() {
  const requests: { url: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const answers: (number | 'hang' | 'rejected')[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url as string, headers: request.headers, body: await text(request) });
    const answer = answers.shift() ?? 'accepted';
    if (answer !== 'hang') response.writeHead(typeof answer === 'number' ? answer : 200).end(String(answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    answers,
    close: () => server.close().closeAllConnections(),
  };
}

/** An SMTP server on loopback, scripted the same way. */
export async function startSmtpServer() {
  const received: { to: string[]; source: string }[] = [];
  const answers: (number | 'hang')[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const answer = answers.shift();
      if (answer === 'hang') return;
      if (answer) return done(Object.assign(new Error('Try later'), { responseCode: answer }));
      received.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done();
    },
  }).on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    received,
    answers,
    close: () => server.close(),
  };
}
