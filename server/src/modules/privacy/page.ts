import { appLinks, mailtoOf, PRIVACY_PATH } from '@vendor-wallet/contract';
import escape from 'escape-html';
import { page, pageRoute, publicPath, sendPage } from '../../platform/http/page.ts';
import type { Module } from '../../platform/module.ts';
import type { Settings } from '../../platform/settings.ts';
import { ON_DELETION, WHAT_IS_STORED, type Section } from './policy.ts';

const sectionOf = ([heading, ...points]: Section) =>
  `<h2>${escape(heading)}</h2><ul>${points.map(point => `<li>${escape(point)}</li>`).join('')}</ul>`;

const link = (address: string, words: string) =>
  `<a href="${escape(address)}">${escape(words)}</a>`;

function html(settings: Settings): string {
  const { marketName, supportEmail, termsUrl } = settings;
  return page(
    `Privacy at ${escape(marketName)}`,
    `<p>This is what we store about you, who sees it and for how long. You can ${link('#delete', 'delete your account')} here too.</p>
    ${WHAT_IS_STORED.map(sectionOf).join('')}
    <span id="delete"></span>${sectionOf(ON_DELETION)}
    <a class="button" href="${escape(publicPath(settings, appLinks.deleteAccount))}">Go to Delete account</a>
    <p>For any question, write to ${link(mailtoOf(supportEmail), supportEmail)}.</p>
    ${termsUrl ? link(termsUrl, 'Terms') : ''}`,
  );
}

export const privacyModule: Module = (api, { settings }) => {
  const policy = html(settings);
  api.fastify.get(PRIVACY_PATH, pageRoute(), (_request, reply) => sendPage(reply, 200, policy));
  return {};
};
