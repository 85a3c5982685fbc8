/** What a provider's own library would do for a gateway module. */
import { Buffer } from 'node:buffer';
import { timingSafeEqual } from 'node:crypto';

/** Gives a function that calls an API. What that refuses is thrown, with the provider's `code`. */
export const apiAt =
  (url, authorization) =>
  async (method, path, { json, form, headers } = {}) => {
    const response = await fetch(`${url}/${path.map(encodeURIComponent).join('/')}`, {
      method,
      headers: { authorization, ...(json && { 'content-type': 'application/json' }), ...headers },
      body: form ? new URLSearchParams(form) : JSON.stringify(json),
    });
    const answer = await response.json();
    if (!response.ok) {
      const error = new Error(`The provider answered ${response.status}: ${answer.message}`);
      throw Object.assign(error, { code: answer.code });
    }
    return answer;
  };

/** For `catch`: answers the refusals whose codes are named, and throws any other error again. */
export const onRefusal = answers => error =>
  Object.hasOwn(answers, error.code) ? answers[error.code]() : Promise.reject(error);

export function checkSignature(given, wanted) {
  const [a, b] = [Buffer.from(given ?? ''), Buffer.from(wanted)];
  if (a.length !== b.length || !timingSafeEqual(a, b)) {
    throw new Error('The signature is wrong.');
  }
}
