import { type Endpoint, type InputArguments, pathOf, type ReplyOf } from '@mohar/domain/contract/endpoint';
import { Refusal, type RefusalBody } from '@mohar/domain/contract/refusal';
import axios, { type AxiosRequestConfig } from 'axios';
import { serverAddress } from './address';
import { online } from './connectivity';
import { OfflineError } from './errors';
import { currentSession, expireToken } from './session';

const TIMEOUT_MS = 20_000;
const BEARER = 'Bearer ';
const PROXY_FAILURES = [502, 503, 504];
const UNEXPECTED: RefusalBody = {
  code: 'unexpected',
  message: 'Something went wrong on our side. Try again.',
};

/** Sends the session token, and throws only `Refusal`, `OfflineError` or axios's cancellation. */
export const http = axios.create({ allowAbsoluteUrls: false });

http.interceptors.request.use((request) => {
  const token = currentSession.get()?.token;
  if (token) request.headers.set('Authorization', `${BEARER}${token}`, false);
  request.baseURL = serverAddress();
  return request;
});

http.interceptors.response.use(
  (response) => {
    online.set(true);
    return response;
  },
  async (error: unknown) => {
    if (!axios.isAxiosError<RefusalBody | undefined>(error) || error.code === 'ERR_CANCELED') throw error;
    const { response, config } = error;
    const body = response?.data?.code && response.data.message ? response.data : undefined;
    if (!response?.status || (!body && PROXY_FAILURES.includes(response.status))) {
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
  const response = await http.request<ReplyOf<E>>({
    method: endpoint.method,
    url: pathOf(endpoint, input),
    data: input?.body,
    // On phones axios would label an empty POST as a form.
    headers: input?.body === undefined && !config?.data ? { 'Content-Type': false } : undefined,
    // A large file on a weak signal takes minutes.
    timeout: endpoint.upload ? 0 : TIMEOUT_MS,
    ...config,
  });
  return response.data;
}
