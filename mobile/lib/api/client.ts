import { ACCOUNT_CHANGED, ACCOUNT_HEADER } from '@mohar/domain/access/account-header';
import { may } from '@mohar/domain/access/permissions';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { type Endpoint, type InputArguments, pathOf, type ReplyOf } from '@mohar/domain/contract/endpoint';
import { Refusal, type RefusalBody } from '@mohar/domain/contract/refusal';
import { APP_TOO_OLD, KEEPS_REPLIES_HEADER, RELEASE, RELEASE_HEADER } from '@mohar/domain/contract/release';
import { currentLanguage } from '@mohar/domain/wording/current-language';
import { phrase } from '@mohar/domain/wording/phrase';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { beginWork } from '../unfinishedWork';
import { serverAddress } from './address';
import { noteServerRelease } from './appAge';
import { online } from './connectivity';
import { OfflineError } from './errors';
import { accountIdOf, currentSession, expireToken, updateSessionUser } from './session';

const TIMEOUT_MS = 20_000;
const BEARER = 'Bearer ';
const PROXY_FAILURES = [502, 503, 504];
const SERVER_FAULTS = [500, 503];
const UNEXPECTED = { code: 'unexpected', message: phrase('refusals.ourFault') };

/** Sends the session token, and throws only `Refusal`, `OfflineError` or axios's cancellation. */
export const http = axios.create({ allowAbsoluteUrls: false, headers: { [RELEASE_HEADER]: RELEASE } });

http.interceptors.request.use((request) => {
  const { token, user } = currentSession.get() ?? {};
  if (user) request.headers.set(ACCOUNT_HEADER, accountIdOf(user));
  if (token) request.headers.set('Authorization', `${BEARER}${token}`, false);
  if (user && may(user, 'chooseLanguage')) request.headers.set(KEEPS_REPLIES_HEADER, 'yes');
  request.headers.set('Accept-Language', currentLanguage());
  request.baseURL = serverAddress();
  return request;
});

/** One endpoint's fault is not an outage, so the server is also asked the simplest thing that it knows. */
async function isOutage({ status, config }: AxiosResponse): Promise<boolean> {
  if (!SERVER_FAULTS.includes(status) || !currentSession.get()) return false;
  if (config.method === 'get' && config.url === pathOf(accountsApi.me)) return true;
  return call(accountsApi.me).then(
    () => false,
    (error: unknown) => error instanceof OfflineError,
  );
}

http.interceptors.response.use(
  (response) => {
    noteServerRelease(response);
    online.set(true);
    return response;
  },
  async (error: unknown) => {
    if (!axios.isAxiosError<RefusalBody | undefined>(error) || error.code === 'ERR_CANCELED') throw error;
    const { response, config } = error;
    const body = response?.data?.code && response.data.message ? response.data : undefined;
    if (response) noteServerRelease(response);
    // The app moves to the present account, and unsent work waits in the one that it was meant for.
    if (body?.code === ACCOUNT_CHANGED) {
      await updateSessionUser(await call(accountsApi.me));
      throw new OfflineError();
    }
    if (
      !response?.status ||
      // So that an outdated app's unsent work waits, and is never marked as refused.
      body?.code === APP_TOO_OLD ||
      (!body && PROXY_FAILURES.includes(response.status)) ||
      (await isOutage(response))
    ) {
      online.set(false);
      throw new OfflineError();
    }
    online.set(true);
    if (response.status === 401)
      await expireToken(String(config?.headers.Authorization).slice(BEARER.length));
    throw new Refusal(response.status, body ?? UNEXPECTED);
  },
);

export type CallArguments<E extends Endpoint> = [...InputArguments<E>, config?: AxiosRequestConfig];

export async function call<E extends Endpoint>(endpoint: E, ...rest: CallArguments<E>): Promise<ReplyOf<E>> {
  const [input, config] = rest as unknown as [
    { params?: object; query?: object; body?: unknown }?,
    AxiosRequestConfig?,
  ];
  const request = http.request<ReplyOf<E>>({
    method: endpoint.method,
    url: pathOf(endpoint, input),
    data: input?.body,
    // On phones axios would label an empty POST as a form.
    headers: input?.body === undefined && !config?.data ? { 'Content-Type': false } : undefined,
    // A large file on a weak signal takes minutes.
    timeout: endpoint.upload ? 0 : TIMEOUT_MS,
    ...config,
  });
  return (await (endpoint.method === 'GET' ? request : request.finally(beginWork()))).data;
}
