import { readPage, Refusal, type ReceivedPage, type SignedIn, type Tokens } from '@bonsai/domain';
import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import {
  refusalOf,
  SessionExpired,
  Unreachable,
  type Api,
  type RefusalBody,
  type TokenKeeper,
} from './api';

const STALL_MS = 15_000;
/** What a link of 32 kbit/s carries in that time. */
const SLOWEST_BYTES_PER_STALL = 60_000;

function explain(error: unknown): unknown {
  if (!isAxiosError<RefusalBody>(error)) return error;
  // A connection that breaks part-way through a good reply is also an error with a response.
  if (!error.response || error.response.status < 400) return new Unreachable();
  return refusalOf(error.response.status, error.response.data);
}

/**
 * Gives up after `stallMs` without progress, so that a big photo can take its time on a slow link.
 * Bytes count as progress once the system has buffered them, which can be minutes before they arrive.
 * So a `patient` call also waits as long as the slowest link would take to carry them.
 */
async function send<Data>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  stallMs: number,
  patient = false,
): Promise<Data> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const startedAt = performance.now();
  const wait = (bufferedBytes = 0): void => {
    const arrivesAt = startedAt + (stallMs * bufferedBytes) / SLOWEST_BYTES_PER_STALL;
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), stallMs + Math.max(0, arrivesAt - performance.now()));
  };
  wait();
  try {
    const progress: AxiosRequestConfig = {
      signal: stalled.signal,
      onUploadProgress: ({ loaded }) => wait(patient ? loaded : 0),
      onDownloadProgress: () => wait(),
    };
    const { status, data } = await client.request<Data>({ ...config, ...progress });
    // A Wi-Fi login page that answers 200 is no acknowledgement.
    if (status !== 204 && !(data && typeof data === 'object')) throw new Unreachable();
    return data;
  } catch (error) {
    throw explain(error);
  } finally {
    clearTimeout(timer);
  }
}

const isUnauthorised = (error: unknown): boolean =>
  error instanceof Refusal && error.status === 401;

export function createHttpApi(server: string, tokens: TokenKeeper, stallMs = STALL_MS): Api {
  const client = axios.create({
    baseURL: server,
    allowAbsoluteUrls: false,
  });
  const post = <Data>(url: string, data: object): Promise<Data> =>
    send(client, { method: 'post', url, data }, stallMs);

  async function currentTokens(): Promise<Tokens> {
    const current = await tokens.read();
    if (!current) throw new SessionExpired();
    return current;
  }

  async function renew(rejected: Tokens): Promise<void> {
    const { accessToken, refreshToken } = await currentTokens();
    if (accessToken !== rejected.accessToken) return;
    await tokens.write(await post<Tokens>('/auth/refresh', { refreshToken }));
  }

  let renewal: Promise<void> | undefined;

  async function withToken<Data>(
    call: (headers: Record<string, string>) => Promise<Data>,
  ): Promise<Data> {
    const attempt = ({ accessToken }: Tokens): Promise<Data> =>
      call({ Authorization: `Bearer ${accessToken}` });
    const first = await currentTokens();
    try {
      return await attempt(first).catch(async (error: unknown) => {
        if (!isUnauthorised(error)) throw error;
        await (renewal ??= renew(first).finally(() => (renewal = undefined)));
        return attempt(await currentTokens());
      });
    } catch (error) {
      throw isUnauthorised(error) ? new SessionExpired() : error;
    }
  }

  const signed = <Data>(config: AxiosRequestConfig, patient = false): Promise<Data> =>
    withToken((headers) => send(client, { ...config, headers }, stallMs, patient));

  const unanswered = new Set<string>();

  /** Keeps to the time-out at first, and is patient with a batch or photo that got no answer before. */
  async function upload(id: string, url: string, data: object): Promise<void> {
    try {
      await signed({ method: 'post', url, data }, unanswered.delete(id));
    } catch (error) {
      if (error instanceof Unreachable) unanswered.add(id);
      throw error;
    }
  }

  return {
    isHealthy: () =>
      send(client, { url: '/health' }, stallMs).then(
        () => true,
        () => false,
      ),
    serverId: async () => (await send<{ id: string }>(client, { url: '/auth/server' }, stallMs)).id,
    signUp: (credentials) => post<SignedIn>('/auth/signup', credentials),
    signIn: (credentials) => post<SignedIn>('/auth/login', credentials),
    signOut: (refreshToken) => post('/auth/logout', { refreshToken }),
    requestReset: (email) => post('/auth/reset', { email }),
    confirmReset: (confirmation) => post('/auth/reset/confirm', confirmation),
    deleteAccount: () => signed({ method: 'delete', url: '/account' }),
    sendBatch: (data) => upload(data.id, '/batch', data),
    sync: (query) =>
      signed<ReceivedPage>({ url: '/sync', params: { ...query, short: true } }).then(readPage),
    uploadPhoto(photoId, file) {
      const data = new FormData();
      data.append('file', file as Blob);
      return upload(photoId, `/photos/${photoId}/file`, data);
    },
    fetchExport: (download) =>
      withToken((headers) => download(client.getUri({ url: '/export' }), headers)),
    async fetchPhoto(url, size) {
      const params = size === 'thumb' ? { size } : {};
      return new Uint8Array(
        await signed<ArrayBuffer>({ url, params, responseType: 'arraybuffer' }),
      );
    },
  };
}
