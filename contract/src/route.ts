import { z } from 'zod';

/** Who may call: anyone, any valid token, a token whose owner has a role, or one role. */
export type Access = 'public' | 'signed-in' | 'member' | 'consumer' | 'merchant';

/** One endpoint. The server's handlers, the app's client and the OpenAPI document all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The name that it was released under, which stays its `operationId` for OpenAPI clients. */
  releasedAs?: string;
  /** Needs an `Idempotency-Key` header. */
  keyed?: true;
  /** Needs none, but with one it is safe to send again. */
  takesKey?: true;
  /** Takes one multipart file, in the field `photo`. */
  upload?: true;
  /** Answers 201. Otherwise a route answers 200, or 204 if it has no `response`. */
  creates?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
}

export const defineRoutes = <const T extends Record<string, Route>>(table: T): T => table;

type Sent<R, Part extends 'params' | 'query' | 'body'> =
  R extends Record<Part, infer Schema extends z.ZodType>
    ? Record<string, never> extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

/** What a caller supplies for a route. */
export type RouteInput<R extends Route> = Sent<R, 'params'> &
  Sent<R, 'query'> &
  Sent<R, 'body'> &
  (R extends { keyed: true } ? { key: string } : unknown) &
  (R extends { takesKey: true } ? { key?: string } : unknown);

export type RouteOutput<R extends Route> = R extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;

export function pathOf(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

export const IDEMPOTENCY_HEADER = 'idempotency-key';
/** On every answer, so that countdowns follow the server's clock and not the phone's. */
export const SERVER_TIME_HEADER = 'server-time';

export const idempotencyKey = (ifMissing: string) =>
  z.string(ifMissing).regex(/^[ -~]{1,200}$/, 'Use 1 to 200 printable ASCII characters.');

export const IdempotencyKey = idempotencyKey('Send an Idempotency-Key header.');
