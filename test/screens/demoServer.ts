import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** The real server by default with the demo data, and an axios adapter that reaches it. */
export async function startDemoServer(script = './serveDemo.ts') {
  const child = fork(require.resolve(script), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [demo] = await Promise.race([once(child, 'message'), exited]);
  if (!demo?.url) throw new Error('The demo server did not start');
  const traffic = { waiting: 0, refusals: [] as string[] };

  async function send(config: InternalAxiosRequestConfig) {
    const sending = request(demo.url + config.url, {
      method: config.method,
      headers: config.headers.toJSON(),
    });
    const [reply] = await once(sending.end(config.data), 'response');
    const response = {
      config,
      headers: {},
      statusText: '',
      status: reply.statusCode,
      data: await text(reply),
    };
    if (response.status < 400) return response;
    traffic.refusals.push(`${config.url}: ${response.data}`);
    throw new AxiosError('Refused', undefined, config, null, response);
  }

  return {
    ...demo,
    traffic,
    adapter(config: InternalAxiosRequestConfig) {
      traffic.waiting += 1;
      return send(config).finally(() => (traffic.waiting -= 1));
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
