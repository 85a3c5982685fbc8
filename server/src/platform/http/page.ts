/** What the server's own few pages share. They have no script, which the CSP would refuse inline. */
import type { FastifyReply, FastifySchema } from 'fastify';
import escape from 'escape-html';
import type { Settings } from '../settings.ts';
import { STYLE } from './page-style.ts';

interface PageOptions {
  /** HTML that goes above the title. */
  mark?: string;
  /** Where the browser goes on to at once, in this page's place in its history. */
  goesTo?: string;
}

/** `title` and `content` are HTML. */
export const page = (title: string, content: string, { mark = '', goesTo }: PageOptions = {}) =>
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
${goesTo ? `<meta http-equiv="refresh" content="0; url=${escape(goesTo)}">` : ''}
<title>${title}</title>
<style>${STYLE}</style>
<main>${mark}<h1>${title}</h1>${content}</main>
</html>`;

export const sendPage = (reply: FastifyReply, status: number, html: string) =>
  reply.status(status).type('text/html; charset=utf-8').send(html);

/** A page is no part of the API, and a busy server does not turn away someone who is midway. */
export const pageRoute = (schema?: FastifySchema) =>
  ({ schema: { ...schema, hide: true }, config: { essential: true } }) as const;

/** One of our paths as a browser must ask for it, since `PUBLIC_URL` may end in a prefix. */
export const publicPath = ({ publicUrl }: Settings, path: string): string =>
  publicUrl ? new URL(publicUrl + path).pathname : path;
