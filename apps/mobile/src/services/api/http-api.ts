import { readPage, Refusal, type ReceivedPage, type SignedIn, type Tokens } from '@bonsai/domain';
import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { SessionExpired, Unreachable, type Api, type TokenKeeper } from './api';

const STALL_MS = 15_000;

function explain(error: unknown): unknown {
  if (!isAxiosError<{ field?: string | null; message?: string } | null>(error)) return error;
  // A connection that breaks part-way through a good reply is also an error with a response.
  if (!error.response || error.response.status < 400) return new Unreachable();
  const { status, data } = error.response;
  return new Refusal(status, data?.field ?? null, data?.message ?? `The server answered ${status}`);
}

/** Gives up after `stallMs` without progress, so that a big photo can take its time on a slow link. */
async function send<Data>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  stallMs: number,
): Promise<Data> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), stallMs);
  };
  wait();
  try {
    const progress = { signal: stalled.signal, onUploadProgress: wait, onDownloadProgress: wait };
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

  async function signed<Data>(config: AxiosRequestConfig): Promise<Data> {
    const attempt = ({ accessToken }: Tokens): Promise<Data> => {
      const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
      return send(client, { ...config, headers }, stallMs);
    };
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

  return {
    isHealthy: () =>
      send(client, { url: '/health' }, stallMs).then(
        () => true,
        () => false,
      ),
    signUp: (credentials) => post<SignedIn>('/auth/signup', credentials),
    signIn: (credentials) => post<SignedIn>('/auth/login', credentials),
    signOut: (refreshToken) => post('/auth/logout', { refreshToken }),
    requestReset: (email) => post('/auth/reset', { email }),
    confirmReset: (confirmation) => post('/auth/reset/confirm', confirmation),
    deleteAccount: () => signed({ method: 'delete', url: '/account' }),
    sendBatch: (data) => signed({ method: 'post', url: '/batch', data }),
    sync: (params) => signed<ReceivedPage>({ url: '/sync', params }).then(readPage),
    uploadPhoto(photoId, file) {
      const data = new FormData();
      data.append('file', file as Blob);
      return signed({ method: 'post', url: `/photos/${photoId}/file`, data });
    },
    async fetchPhoto(url, size) {
      const params = size === 'thumb' ? { size } : {};
      return new Uint8Array(
        await signed<ArrayBuffer>({ url, params, responseType: 'arraybuffer' }),
      );
    },
  };
}
