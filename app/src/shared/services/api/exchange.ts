import {
  IDEMPOTENCY_HEADER,
  pathOf,
  Problem,
  SERVER_TIME_HEADER,
  type Route,
  type RouteOutput,
} from '@vendor-wallet/contract';
import { isCancel } from 'axios';
import { reportUnreachable, serverAnswers } from '@/shared/services/connectivity';
import { noteServerTime } from '@/shared/services/serverClock';
import { withinSignIn } from '@/shared/services/signInScope';
import { Refusal, UnknownOutcome } from './errors';
import { http } from './http';

/** A photo takes far longer than any other request on poor signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  key?: string;
  photo?: Blob;
  signal?: AbortSignal;
}

function payloadOf(route: Route, { body = {}, photo }: RequestParts) {
  if (photo) {
    const form = new FormData();
    form.append('photo', photo);
    return { data: form, contentType: 'multipart/form-data', timeout: UPLOAD_TIMEOUT_MS };
  }
  // False stops axios from calling an empty body a form.
  return route.body ? { data: body, contentType: 'application/json' } : { contentType: false };
}

function unreachable(cause: unknown) {
  reportUnreachable();
  return new UnknownOutcome('We couldn’t reach the server. Check your signal and try again.', {
    cause,
  });
}

const ourFault = () =>
  new UnknownOutcome('Something went wrong on our side. Try again in a moment.');

/** One request and its answer, with no second try. It never settles once its sign-in is over. */
export async function exchange<R extends Route>(
  route: R,
  parts: RequestParts,
  sessionToken?: string,
): Promise<RouteOutput<R>> {
  const { contentType, ...payload } = payloadOf(route, parts);
  const request = http.request({
    ...payload,
    method: route.method,
    url: pathOf(route, parts.params),
    params: parts.query,
    signal: parts.signal,
    validateStatus: null,
    headers: {
      'content-type': contentType,
      authorization: sessionToken && `Bearer ${sessionToken}`,
      [IDEMPOTENCY_HEADER]: parts.key,
    },
  });
  const { status, headers, data } = await withinSignIn(request).catch((error: unknown) => {
    throw isCancel(error) ? error : unreachable(error);
  });

  // An answer without our time on it came from a Wi-Fi sign-in page or a proxy, and a proxy may
  // have failed this request alone.
  const serverTime = headers[SERVER_TIME_HEADER];
  if (!serverTime) throw (await withinSignIn(serverAnswers())) ? ourFault() : unreachable(status);
  noteServerTime(String(serverTime));

  if (status < 300) return route.response && data;
  const problem = Problem.safeParse(data).data;
  if (problem && problem.code !== 'internal') throw new Refusal(problem);
  throw ourFault();
}
