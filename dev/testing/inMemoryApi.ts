import type { ApiSession, FeedItem } from '@/api/types';
import type { IdentityCredential } from '@/platform/identity/IdentityProvider';

import { createErrorResponse, type Route, ROUTE_HANDLERS } from './apiRoutes';
import { type ApiState, ApiUser } from './apiState';
import { nodeCipher } from './memoryStorage';

export interface ApiRequest {
  method: string;
  url: string;
  /** With lower-case names. */
  headers: Record<string, string>;
  body: unknown;
  signal?: AbortSignal;
}

export interface RecordedRequest extends ApiRequest {
  route: Route;
}

/** Answers in place of a route. `forward` runs the route itself. */
export type Interceptor = (forward: () => Response) => Response | Promise<Response>;

const ROUTES = ['POST /auth/session', 'GET /wallet/stream', ...Object.keys(ROUTE_HANDLERS)];

function matchRoute({ method, url }: ApiRequest): { route: Route; id: string } {
  const target = `${method} ${new URL(url).pathname}`;
  for (const route of ROUTES) {
    const match = new RegExp(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`).exec(target);
    if (match) return { route: route as Route, id: match[1] };
  }
  throw new Error(`No route matches ${target}`);
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  if (result === undefined) return new Response(null, { status: 204 });
  return new Response(result instanceof Uint8Array ? result.slice() : JSON.stringify(result));
}

function createWalletStream(user: ApiUser, signal?: AbortSignal): Response {
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      const sendWallet = () =>
        controller.enqueue(Buffer.from(`event: wallet\ndata: ${JSON.stringify(user.wallet)}\n\n`));
      sendWallet();
      user.walletListeners.add(sendWallet);
      signal?.addEventListener('abort', () => user.walletListeners.delete(sendWallet));
    },
  });
  return new Response(body);
}

/** The HTTP API over maps, with controls for failures. */
export class InMemoryApi implements ApiState {
  readonly users: ApiState['users'] = new Map();
  readonly seededFeed: ApiState['seededFeed'] = [];
  readonly requests: RecordedRequest[] = [];
  private readonly userByToken = new Map<string, ApiUser>();
  private readonly interceptors = new Map<Route, Interceptor>();

  constructor(private readonly getCurrentLogin: () => string) {}

  /** Creates the user if necessary, so a test can prepare an account before signing in. */
  getUser(login = this.getCurrentLogin()): ApiUser {
    const user = this.users.get(login) ?? new ApiUser();
    this.users.set(login, user);
    return user;
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  addFeedItem(promptId: string, fields: Partial<FeedItem> = {}): FeedItem {
    const item = {
      id: nodeCipher.generateUuid(),
      anonHandle: `Voice ${1001 + this.seededFeed.length}`,
      durationSec: 70,
      waveformPeaks: Array.from({ length: 64 }, (_value, index) => 20 + ((index * 37) % 80)),
      isOwn: false,
      ...fields,
    };
    this.seededFeed.push({ promptId, item });
    return item;
  }

  expireSessions(): void {
    this.userByToken.clear();
  }

  /** Returns the function that removes `interceptor`. */
  interceptRoute(route: Route, interceptor: Interceptor): () => void {
    this.interceptors.set(route, interceptor);
    return () => this.interceptors.delete(route);
  }

  /** Returns the function that repairs the route. */
  failRoute(route: Route, status = 503, code = 'unavailable', message?: string): () => void {
    return this.interceptRoute(route, () => createErrorResponse(status, code, message));
  }

  /** Requests wait, unprocessed, until the returned function is called. */
  holdRoute(route: Route): () => void {
    const releaseFunctions: (() => void)[] = [];
    const removeInterceptor = this.interceptRoute(route, async (forward) => {
      await new Promise<void>((resolve) => releaseFunctions.push(resolve));
      return forward();
    });
    return () => {
      removeInterceptor();
      releaseFunctions.forEach((release) => release());
    };
  }

  async handleRequest(request: ApiRequest): Promise<Response> {
    const { route, id } = matchRoute(request);
    this.requests.push({ ...request, route });
    const forward = () => this.runRoute(route, id, request);
    return this.interceptors.get(route)?.(forward) ?? forward();
  }

  private runRoute(route: Route, id: string, request: ApiRequest): Response {
    const { url, headers, body, signal } = request;
    if (route === 'POST /auth/session') {
      return createResponse(this.createSession(body as IdentityCredential));
    }
    const user = this.userByToken.get(headers.authorization?.replace('Bearer ', ''));
    if (!user) return createErrorResponse(401, 'invalid_session', 'Please sign in again.');
    if (![...this.users.values()].includes(user)) {
      return createErrorResponse(401, 'account_deleted', 'This account has been deleted.');
    }
    if (route === 'GET /wallet/stream') return createWalletStream(user, signal);

    const query = new URL(url).searchParams;
    const input = { state: this, user, id, query, headers, body: body as never };
    return createResponse(ROUTE_HANDLERS[route]?.(input));
  }

  private createSession({ identityToken }: IdentityCredential): ApiSession {
    const user = this.getUser(identityToken.replace('test-login:', ''));
    const token = nodeCipher.generateUuid();
    this.userByToken.set(token, user);
    return { token, profile: user.profile, wallet: user.wallet };
  }
}
