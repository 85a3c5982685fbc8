/** A client of the API, typed by the contract, for tests, benchmarks and fault runs. */
import { randomUUID } from 'node:crypto';
import {
  IDEMPOTENCY_HEADER,
  pathOf,
  routes,
  type Problem,
  type Route,
  type RouteInput,
  type RouteOutput,
  type Tokens,
} from '@vendor-wallet/contract';

/** A refusal, with the fields of its problem document: `rejects.toMatchObject({ code })`. */
export type Refused = Error & Problem;

/** A keyed route gets a fresh key unless the caller gives one. */
export type CallInput<R extends Route> = Omit<RouteInput<R>, 'key'> & { key?: string };

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  key?: string;
  signal?: AbortSignal;
}

export class Client {
  constructor(
    public url: string,
    public tokens?: Tokens,
    public headers: Record<string, string> = {},
  ) {}

  /** Sends a request as given and returns the bare response. A string or FormData body goes as it is. */
  send(
    route: Route,
    { params, query = {}, body, key = route.keyed && randomUUID(), signal }: AnyInput = {},
  ): Promise<Response> {
    const url = new URL(pathOf(route, params), this.url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }
    const isForm = body instanceof FormData;
    return fetch(url, {
      method: route.method,
      signal,
      headers: {
        ...this.headers,
        ...(this.tokens && { authorization: `Bearer ${this.tokens.sessionToken}` }),
        ...(key !== undefined && { [IDEMPOTENCY_HEADER]: key }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  /** Returns the answer or throws the refusal. Like the app, it refreshes a lapsed token once. */
  async call<R extends Route>(route: R, input?: CallInput<R>): Promise<RouteOutput<R>> {
    const sentWith = this.tokens;
    let response = await this.send(route, input);
    if (response.status === 401 && sentWith) {
      const body = { refreshToken: sentWith.refreshToken };
      const renewed = await new Client(this.url).call(routes.refreshTokens, { body });
      this.tokens = this.tokens === sentWith ? renewed : this.tokens;
      response = await this.send(route, input);
    }
    if (!response.ok) {
      const problem = (await response.json()) as Problem;
      throw Object.assign(new Error(`${route.method} ${route.path}: ${problem.detail}`), problem);
    }
    return (response.status === 204 ? undefined : await response.json()) as RouteOutput<R>;
  }
}
