import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { Services } from '@/platform/Services';
import type { UploadRequest } from '@/platform/uploader/Uploader';

import { ApiError, OfflineError } from './errors';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** The session of one user, as the client sees it. */
export interface ApiCredentials {
  getToken(): string;
  /** Called with the X-Session-Token header of a successful response. */
  onRenewed(token: string): void;
  /** Called after a 401 to a request that carried the current token. */
  onRejected(error: ApiError): void;
  /** Aborts every request when the user signs out. */
  signal: AbortSignal;
}

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface RequestContext {
  /** Pass these on to the request. */
  init: { signal: AbortSignal; headers: Record<string, string> };
  /** Turns the timeout into an idle timeout when called on each sign of activity. */
  restartTimeout(): void;
}

interface RequestResult<Data> {
  data?: Data;
  error?: unknown;
  response: { status: number; headers?: Headers };
}

type ClientServices = Pick<Services, 'config' | 'fetch' | 'uploader' | 'connectivity'>;

/** Requests reject with `ApiError` for an error status, and with `OfflineError` otherwise. */
export class ApiClient {
  readonly http: Client<paths>;

  constructor(
    private readonly services: ClientServices,
    private readonly credentials?: ApiCredentials,
  ) {
    this.http = createClient<paths>({ baseUrl: services.config.apiUrl, fetch: services.fetch });
  }

  assertOnline(): void {
    if (!this.services.connectivity.isOnline()) throw new OfflineError();
  }

  async sendRequest<Data>(
    performRequest: (context: RequestContext) => Promise<RequestResult<Data>>,
    options: RequestOptions = {},
  ): Promise<Data> {
    this.assertOnline();
    const token = this.credentials?.getToken();
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const { data, error, response } = await runWithTimeout(
      (signal, restartTimeout) => performRequest({ init: { signal, headers }, restartTimeout }),
      options.timeoutMs ?? REQUEST_TIMEOUT_MS,
      [options.signal, this.credentials?.signal].filter((signal) => signal !== undefined),
    );

    if (response.status >= 200 && response.status < 300) {
      const renewedToken = response.headers?.get('X-Session-Token');
      if (renewedToken) this.credentials?.onRenewed(renewedToken);
      return data as Data;
    }
    const details = errorBodySchema.safeParse(error).data?.error;
    const apiError = new ApiError(response.status, details?.code, details?.message);
    if (response.status === 401 && token === this.credentials?.getToken()) {
      this.credentials?.onRejected(apiError);
    }
    throw apiError;
  }

  async uploadAudio(
    path: string,
    { uri, onProgress, signal }: Pick<UploadRequest, 'uri' | 'onProgress' | 'signal'>,
  ): Promise<void> {
    await this.sendRequest(
      async ({ init, restartTimeout }) => {
        const { status, body } = await this.services.uploader.uploadFile({
          uri,
          url: this.services.config.apiUrl.replace(/\/$/, '') + path,
          headers: { ...init.headers, 'Content-Type': 'audio/mp4' },
          signal: init.signal,
          onProgress: (fraction) => {
            restartTimeout();
            onProgress?.(fraction);
          },
        });
        return { response: { status }, error: parseErrorBody(body) };
      },
      { timeoutMs: TRANSFER_TIMEOUT_MS, signal },
    );
  }
}

/** A proxy can answer with a body that is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Rejects with `OfflineError` when `run` fails, `timeoutMs` elapses or a parent signal aborts. */
async function runWithTimeout<Result>(
  run: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  timeoutMs: number,
  parentSignals: AbortSignal[],
): Promise<Result> {
  if (parentSignals.some((signal) => signal.aborted)) throw new OfflineError();

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', reject);
  });
  let timer = setTimeout(abortRequest, timeoutMs);
  const restartTimeout = () => {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(abortRequest, timeoutMs);
  };
  parentSignals.forEach((signal) => signal.addEventListener('abort', abortRequest));

  try {
    return await Promise.race([abortPromise, run(controller.signal, restartTimeout)]);
  } catch {
    abortRequest();
    throw new OfflineError();
  } finally {
    clearTimeout(timer);
    parentSignals.forEach((signal) => signal.removeEventListener('abort', abortRequest));
  }
}
